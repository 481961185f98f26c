import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  LETTER_SPACING_EM,
  MIN_TOUCH_SIZE,
  TYPE_SCALE,
} from '../../theme/tokens';
import { IsInSheetContext } from './overlayContexts';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends NativeInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered text input with no visible label. `className` styles the border's box and `style` the text. */
export function Input({
  invalid = false,
  leading,
  trailing,
  className = '',
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const NativeInput = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<NativeInputProps>;
  const validBorderClass = isFocused ? 'border-ink' : 'border-edge';

  return (
    <View
      className={`flex-row items-center rounded-md border bg-card ${invalid ? 'border-danger' : validBorderClass} ${className}`}
    >
      {leading ? <View className="-mr-1 pl-3">{leading}</View> : null}
      <NativeInput
        placeholderTextColor={colors.soft}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[styles.input, { color: colors.ink }, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const [fontSize] = TYPE_SCALE.body;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize,
    letterSpacing: fontSize * LETTER_SPACING_EM,
  },
});
