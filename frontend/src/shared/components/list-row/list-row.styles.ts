import { StyleSheet } from 'react-native';
import { defineThemedStyles } from '../../theme/theme';

export const useListRowStyles = defineThemedStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '45%' },
  sectionLabel: {
    marginTop: spacing.xl,
    marginBottom: spacing.xs,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
}));
