import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { COLORS, type Colors } from './tokens';

/** Builds a style sheet once for each color scheme. Returns the hook that gives the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(defineStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(COLORS.light)),
    dark: StyleSheet.create(defineStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

/** Converts `#RRGGBB` to `#RRGGBBAA`. `opacity` is from 0 to 1. */
export function addOpacity(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hex + alpha.toString(16).padStart(2, '0');
}
