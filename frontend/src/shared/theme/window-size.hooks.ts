import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE_LENGTH = 600;

/** Depends on the window, so it is false for a phone in landscape and for a narrow split view. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE_LENGTH;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
