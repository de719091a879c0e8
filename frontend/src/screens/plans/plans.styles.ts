import { defineThemedStyles } from '../../shared/theme/theme';

export const usePlansStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  currentCard: { borderColor: colors.accent },
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  currentLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
}));
