import { defineThemedStyles } from '../../shared/theme/theme';

export const useSourcesStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  section: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  cardBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  cardText: { flex: 1, gap: spacing.xxs },
  statusDot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
}));
