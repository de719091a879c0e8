import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { ListRow, type ListRowProps } from './list-row.component';

export interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  disabled,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors, spacing } = useAppTheme();
  // react-native-web takes the colour of the active thumb from a separate property.
  const thumbColors = { thumbColor: colors.textOnScrim, activeThumbColor: colors.textOnScrim };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          disabled={disabled}
          onValueChange={onValueChange}
          hitSlop={spacing.md}
          trackColor={{ false: colors.inactiveTrack, true: colors.accent }}
          {...thumbColors}
        />
      }
    />
  );
}
