import { defineThemedStyles } from '../../theme/theme';

export const useButtonStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.control },
  danger: { backgroundColor: colors.control },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center' },
  toolbar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
