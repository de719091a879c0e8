import { defineThemedStyles } from '../../theme/theme';

export const useNoticeBarStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    paddingHorizontal: sizes.screenInset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
