import { defineThemedStyles } from '../../shared/theme/theme';

export const useCollectionEditorStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  form: { gap: spacing.sm, paddingTop: spacing.sm },
  rule: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  ruleHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  conjunction: { textAlign: 'center' },
  previewCovers: { gap: spacing.sm },
}));
