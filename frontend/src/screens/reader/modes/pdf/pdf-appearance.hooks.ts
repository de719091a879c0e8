import type { PdfAppearance } from '@endleaf/contracts/engine/pdf';
import { useMemo } from 'react';
import { usePreferences } from '../../../../shared/context/preferences.hooks';
import { pdfPreferences } from '../../../../shared/services/pdf/pdf.preferences';
import { PAGE_THEMES, type PageColors } from '../../../../shared/theme/palettes';
import { useAppTheme } from '../../../../shared/theme/theme';

/** Pages in their own colours lie on the app's background, and themed pages on their theme's. */
export function usePdfAppearance(itemId: string): {
  appearance: PdfAppearance;
  pageColors: PageColors;
} {
  const { layout, theme, cropsMargins } = usePreferences(pdfPreferences, itemId).values;
  const { colors } = useAppTheme();
  return useMemo(() => {
    const { screen, text, textSecondary, accent } = colors;
    const isThemed = theme !== 'light';
    const pageColors = isThemed
      ? PAGE_THEMES[theme]
      : { background: screen, text, textSecondary, link: accent };
    const backgroundColor = pageColors.background;
    const pageTheme = isThemed
      ? { paper: backgroundColor, ink: pageColors.text, isDark: theme === 'dark' }
      : null;
    return { appearance: { layout, cropsMargins, pageTheme, backgroundColor }, pageColors };
  }, [colors, cropsMargins, layout, theme]);
}
