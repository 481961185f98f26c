// The one source of the look: tailwind.config.js turns these values into utility classes.

const lightColors = {
  page: '#F6F7F9',
  card: '#FFFFFF',
  well: '#EBEEF3',
  line: '#E1E5EC',
  edge: '#C8CFDA',
  ink: '#12161F',
  soft: '#566072',
  accent: '#B3264F',
  /** The background of highlighted rows and icon tiles. */
  tint: '#FAECF0',
  good: '#0B7552',
  caution: '#8F5600',
  danger: '#C42B2B',
  /** Highlights and notes on a pattern's page, which is white in both schemes. */
  marker: '#FFE14D',
  /** `white` and `black` are for content drawn over photos, so both schemes share them. */
  white: '#FFFFFF',
  black: '#000000',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    ...lightColors,
    page: '#0C0E13',
    card: '#14171F',
    well: '#1D212B',
    line: '#222733',
    edge: '#343B49',
    ink: '#F5F7FA',
    soft: '#9AA5B6',
    accent: '#FF8FAB',
    tint: '#2A1D25',
    good: '#4FD1A1',
    caution: '#F0B65A',
    danger: '#FF8A80',
  },
};

/** Android resolves a family by file name and iOS by PostScript name. For these files the two are equal. */
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

/** Font size and line height in dp. */
export const TYPE_SCALE = {
  display: [34, 42],
  title: [22, 28],
  heading: [18, 24],
  lead: [16, 22],
  body: [15, 22],
  label: [14, 20],
  caption: [13, 18],
  micro: [12, 16],
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

export const LETTER_SPACING_EM = -0.02;

/** Caps the text of bars and segments, which stay on screen and would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const RADII = { sm: 6, md: 10, lg: 12, sheet: 20, full: 9999 };

export const SCREEN_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const MAX_COLUMN_WIDTH = 600;
