import { usePreferences } from '../../context/preferences.hooks';
import type { PageThemeName } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { bookPreferences } from './book.preferences';

/** The page follows the app's theme until the user chooses a page theme. */
export function useBookThemeName(scope?: string): PageThemeName {
  const { isDark } = useAppTheme();
  return usePreferences(bookPreferences, scope).values.theme ?? (isDark ? 'dark' : 'light');
}
