import { defineThemedStyles } from '../../shared/theme/theme';

export const useSourceEditorStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  form: { gap: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
  result: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  resultText: { flex: 1, gap: spacing.xs },
}));
