export interface Variant {
  viewport: { width: number; height: number };
  /** The space under the status bar and the home indicator. */
  insets: { top: number; bottom: number };
  colorScheme?: 'light' | 'dark';
  hasLargeText?: boolean;
  deviceScaleFactor?: number;
}

const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  insets: { top: 44, bottom: 20 },
};

export const VARIANTS: Record<string, Variant> = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  narrow: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  landscape: {
    viewport: { width: 844, height: 390 },
    insets: { top: 0, bottom: 20 },
  },
  'tablet-landscape': {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
  'large-text': { ...PHONE, hasLargeText: true },
};
