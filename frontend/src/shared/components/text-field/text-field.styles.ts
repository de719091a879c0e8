import { defineThemedStyles } from '../../theme/theme';

export const useTextFieldStyles = defineThemedStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    field: { gap: spacing.xs },
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      gap: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.sm,
      paddingLeft: 0,
      paddingRight: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 112, maxHeight: 220, paddingTop: spacing.md, textAlignVertical: 'top' },
  }),
);
