import { defineThemedStyles } from '../../theme/theme';

export const useStatusViewStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  icon: {
    padding: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.lg },
}));
