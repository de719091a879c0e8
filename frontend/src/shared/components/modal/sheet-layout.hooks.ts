import { clampValue } from '@endleaf/contracts/geometry';
import { type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../theme/tokens';
import { useIsTablet } from '../../theme/window-size.hooks';
import type { ModalFrameProps } from './modal-frame.component';
import { useModalStyles } from './modal.styles';

const TALL_HEIGHT_RATIO = 0.8;
const TALL_HEIGHT_RANGE = { min: 480, max: 760 };
const PREVIEW_HEIGHT_RATIO = 0.6;

interface SheetLayout {
  position: ModalFrameProps['position'];
  style: StyleProp<ViewStyle>;
}

/**
 * A sheet is centred on a tablet. With `isPreview`, it leaves the page visible above or beside it.
 * Heights derive from the window, so that a sheet above the keyboard uses all the remaining space.
 */
export function useSheetLayout({
  isTall,
  isPreview,
}: {
  isTall: boolean;
  isPreview: boolean;
}): SheetLayout {
  const styles = useModalStyles();
  const { width, height } = useWindowDimensions();
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { min, max } = TALL_HEIGHT_RANGE;
  const style = [
    styles.sheet,
    isTall && { height: clampValue(height * TALL_HEIGHT_RATIO, min, max) },
  ];
  if (isPreview && width >= SIZES.maxContentWidth)
    return { position: 'bottomRight', style: [style, styles.sideSheet, { paddingBottom }] };
  if (isTablet && !isPreview) return { position: 'center', style: [style, styles.centeredSheet] };
  const maxHeight = isPreview ? height * PREVIEW_HEIGHT_RATIO : undefined;
  return { position: 'bottom', style: [style, { maxHeight, paddingBottom }] };
}
