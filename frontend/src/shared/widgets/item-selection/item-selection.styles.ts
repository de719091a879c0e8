import { defineThemedStyles } from '../../theme/theme';

export const useItemSelectionStyles = defineThemedStyles(({ colors, spacing }) => ({
  toolbar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.control },
  action: {
    flex: 1,
    maxWidth: 96,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
