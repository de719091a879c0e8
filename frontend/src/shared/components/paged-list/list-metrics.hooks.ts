import { clampValue } from '@endleaf/contracts/geometry';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_SCALE_LIMIT, SIZES } from '../../theme/tokens';

export interface ListMetrics {
  /** The width between the screen insets. */
  contentWidth: number;
  fontScale: number;
}

/** Returns what fixed row heights and cell widths depend on, without waiting for a layout event. */
export function useListMetrics(maxListWidth = Infinity): ListMetrics {
  const { left, right } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  return {
    contentWidth: Math.min(width - left - right, maxListWidth) - 2 * SIZES.screenInset,
    fontScale: clampValue(fontScale, 1, FONT_SCALE_LIMIT),
  };
}
