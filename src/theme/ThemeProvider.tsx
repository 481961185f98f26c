import { vars } from 'nativewind';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme, View } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from './tokens';

export type ThemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

/** Converts `#RRGGBB` to "R G B", the form that Tailwind's opacity modifiers need. */
function convertHexToChannels(hex: string): string {
  return [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16))
    .join(' ');
}

function createTheme(scheme: ColorScheme) {
  const colors = COLORS[scheme];
  const entries = Object.entries(colors).map(([role, hex]) => [
    `--color-${role}`,
    convertHexToChannels(hex),
  ]);
  return { scheme, colors, variables: vars(Object.fromEntries(entries)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Sets the color scheme of a subtree and fills its parent. Nest one to keep a screen dark in both themes. */
export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={theme.variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
