import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { Palette } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';

export interface ProgressBarProps {
  /** 0 to 100. */
  percent: number;
  /** The accessible name. Omit it where adjacent text states the progress. */
  label?: string;
  height?: number;
  color?: keyof Palette;
}

export function ProgressBar({
  percent,
  label,
  height = 4,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Bar
        progress={percent / 100}
        width={null}
        height={height}
        animated={false}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.divider}
      />
    </View>
  );
}
