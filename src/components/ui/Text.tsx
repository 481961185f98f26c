import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import {
  FONT_FAMILIES,
  LETTER_SPACING_EM,
  TYPE_SCALE,
  type ColorRole,
  type FontWeight,
  type TextVariant,
} from '../../theme/tokens';

export type Tone = Exclude<
  ColorRole,
  'card' | 'well' | 'line' | 'edge' | 'tint' | 'marker'
>;

const DEFAULT_WEIGHTS: Partial<Record<TextVariant, FontWeight>> = {
  display: 'bold',
  title: 'bold',
  heading: 'bold',
  lead: 'semibold',
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  tone?: Tone;
}

/** Size, weight and color come from props. `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant] ?? 'regular',
  tone = 'ink',
  style,
  ...props
}: TextProps): ReactElement {
  const toneStyle = useToneStyles()[tone];
  return (
    <NativeText
      {...props}
      cssInterop={props.className !== undefined}
      style={[sizeStyles[variant], weightStyles[weight], toneStyle, style]}
    />
  );
}

function mapTokens<Name extends string, Value>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  return Object.fromEntries(
    Object.entries<Value>(tokens).map(([name, value]) => [
      name,
      createStyle(value),
    ]),
  ) as Record<Name, TextStyle>;
}

const sizeStyles = StyleSheet.create(
  mapTokens(TYPE_SCALE, ([fontSize, lineHeight]) => ({
    fontSize,
    lineHeight,
    letterSpacing: fontSize * LETTER_SPACING_EM,
  })),
);

const weightStyles = StyleSheet.create(
  mapTokens(FONT_FAMILIES, fontFamily => ({ fontFamily })),
);

const useToneStyles = createThemedStyles(colors =>
  mapTokens(colors, color => ({ color })),
);
