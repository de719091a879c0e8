import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { computeLuminance } from './contrast';
import { type PageColors, type Palette, type PaletteName, PALETTES } from './palettes';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from './tokens';

export interface AppTheme {
  isDark: boolean;
  colors: Palette;
  radii: typeof RADII;
  sizes: typeof SIZES;
  spacing: typeof SPACING;
  typography: typeof TYPOGRAPHY;
}

const TOKENS = { radii: RADII, sizes: SIZES, spacing: SPACING, typography: TYPOGRAPHY };

export const APP_THEMES: Record<PaletteName, AppTheme> = {
  dark: { ...TOKENS, isDark: true, colors: PALETTES.dark },
  black: { ...TOKENS, isDark: true, colors: PALETTES.black },
  light: { ...TOKENS, isDark: false, colors: PALETTES.light },
  sepia: { ...TOKENS, isDark: false, colors: PALETTES.sepia },
};

/** Returns the theme of the bars and sheets over a page, so that none is bright over a dark page. */
export function getReaderTheme({ background }: PageColors, appTheme: AppTheme): AppTheme {
  if (background === PALETTES.sepia.screen) return APP_THEMES.sepia;
  const isDark = computeLuminance(background) < 0.5;
  return isDark === appTheme.isDark ? appTheme : APP_THEMES[isDark ? 'dark' : 'light'];
}

export const AppThemeContext = createContext(APP_THEMES.dark);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

/** Returns a hook that yields the style sheet for the active theme. Each sheet is built once. */
export function defineThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createSheet: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<AppTheme, Styles>();
  return function useThemedStyleSheet() {
    const theme = useAppTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(createSheet(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
