import { StyleSheet } from 'react-native';
import { defineThemedStyles } from '../../shared/theme/theme';

export const useImportStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  stack: { gap: spacing.md },
  fill: { flex: 1 },
  centeredText: { textAlign: 'center' },
  introduction: { marginBottom: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  statistic: { backgroundColor: colors.screen },
  scanning: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  list: { paddingHorizontal: sizes.screenInset },
  listHeader: { gap: spacing.sm },
  statusCard: { borderRadius: radii.md, backgroundColor: colors.screen },
  statusRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  statusText: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.md, paddingVertical: spacing.md },
  statusBody: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  jobRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  jobText: { flex: 1, gap: spacing.xxs },
}));
