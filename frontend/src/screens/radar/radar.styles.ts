import { defineThemedStyles } from '../../shared/theme/theme';

export const useRadarStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  card: {
    justifyContent: 'space-between',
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
