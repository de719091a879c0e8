import type { BookAppearance } from '@endleaf/contracts/engine/book';
import { useMemo, useState } from 'react';
import {
  type EdgeInsets,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { usePreferences } from '../../../../shared/context/preferences.hooks';
import { PAGE_THEMES } from '../../../../shared/theme/palettes';
import { SIZES } from '../../../../shared/theme/tokens';
import { useIsTablet } from '../../../../shared/theme/window-size.hooks';
import { useBookThemeName } from '../../../../shared/widgets/book-appearance/book-theme.hooks';
import { bookPreferences } from '../../../../shared/widgets/book-appearance/book.preferences';
import { STATUS_LINE_HEIGHT } from '../reading-mode';

const LINE_HEIGHTS = { tight: 1.3, normal: 1.5, relaxed: 1.75, loose: 2 };
const PHONE_MARGIN_WIDTHS = { narrow: 12, normal: 24, wide: 40 };
const TABLET_MARGIN_WIDTHS = { narrow: 24, normal: 48, wide: 96 };

/** Keeps the largest insets of the current orientation, so that hiding the system bars reflows nothing. */
function useStableInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const [stable, setStable] = useState({ width, ...insets });
  const edges = ['top', 'right', 'bottom', 'left'] as const;
  const grownEdge = edges.find((edge) => insets[edge] > stable[edge]);
  if (width !== stable.width) setStable({ width, ...insets });
  else if (grownEdge) setStable({ ...stable, [grownEdge]: insets[grownEdge] });
  return stable;
}

export function useBookAppearance(itemId: string): BookAppearance {
  const { values } = usePreferences(bookPreferences, itemId);
  const { top, right, bottom, left } = useStableInsets();
  const themeName = useBookThemeName(itemId);
  const marginWidths = useIsTablet() ? TABLET_MARGIN_WIDTHS : PHONE_MARGIN_WIDTHS;
  return useMemo(() => {
    const { lineSpacing, margin, ...settings } = values;
    return {
      ...settings,
      lineHeight: LINE_HEIGHTS[lineSpacing],
      margin: marginWidths[margin],
      theme: themeName,
      colors: PAGE_THEMES[themeName],
      // Text under the status line's touch target could not be selected.
      insets: {
        top,
        right,
        bottom: Math.max(bottom + STATUS_LINE_HEIGHT, SIZES.touchTarget),
        left,
      },
    };
  }, [values, themeName, marginWidths, top, right, bottom, left]);
}
