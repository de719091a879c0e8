import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../theme/theme';

export interface ValueSliderProps extends Omit<SliderProps, 'ref'> {
  /** The accessible name. */
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
}

export function ValueSlider({ label, style, ...sliderProps }: ValueSliderProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={sliderProps.minimumValue}
      aria-valuemax={sliderProps.maximumValue}
      aria-valuenow={sliderProps.value}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.divider}
      thumbTintColor={colors.accent}
      {...sliderProps}
      style={[{ height: sizes.touchTarget }, style]}
    />
  );
}
