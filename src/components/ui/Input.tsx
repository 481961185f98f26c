import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import {
  FONT_FAMILIES,
  LETTER_SPACING_EM,
  MIN_TOUCH_SIZE,
  RADII,
  TYPE_SCALE,
} from '../../theme/tokens';
import { Box } from './Box';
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
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const NativeInput = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<NativeInputProps>;

  return (
    <Box
      className={className}
      style={[
        styles.box,
        isFocused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {leading ? <Box style={styles.leading}>{leading}</Box> : null}
      <NativeInput
        cssInterop={false}
        placeholderTextColor={colors.soft}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        style={[styles.input, style]}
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
    </Box>
  );
}

const [fontSize] = TYPE_SCALE.body;

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  leading: { marginRight: -4, paddingLeft: 12 },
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
    color: colors.ink,
  },
}));
