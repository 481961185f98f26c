import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { FontWeight, TextVariant } from '../../theme/tokens';

// Tailwind finds classes by scanning the source, so each one is written out.
const SIZE_CLASSES: Record<TextVariant, string> = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  lead: 'text-lead',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
  micro: 'text-micro',
};

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  accent: 'text-accent',
  good: 'text-good',
  caution: 'text-caution',
  danger: 'text-danger',
  page: 'text-page',
  white: 'text-white',
  black: 'text-black',
};
export type Tone = keyof typeof TONE_CLASSES;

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
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${SIZE_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
