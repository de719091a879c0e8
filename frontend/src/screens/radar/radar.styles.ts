import { defineThemedStyles } from '../../shared/theme/theme';

export const useRadarStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    marginTop: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
}));
