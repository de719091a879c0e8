import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineThemedStyles } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';

const useStyles = defineThemedStyles(({ spacing }) => ({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.xs, gap: spacing.xxs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
}));

/** A label, with an optional current value, above a row of chips or a slider. */
export function SettingRow({
  label,
  value,
  children,
}: {
  label: string;
  value?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {value !== undefined && <AppText variant="label">{value}</AppText>}
      </View>
      {children}
    </View>
  );
}
