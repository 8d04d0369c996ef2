import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorScheme, type Colors, palettes } from './colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: palettes.light },
  dark: { colorScheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Sets the colour scheme of a subtree. Nest it to keep one screen dark in a light app. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  // biome-ignore lint/correctness/noComponentHookFactories: called only at module level.
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
