import { defineThemedStyles } from '../../theme/theme';

export const useItemSelectionStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  toolbar: { flexDirection: 'row', borderRadius: radii.lg, backgroundColor: colors.control },
  action: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
