import { defineThemedStyles } from '../../theme/theme';

export const useImportIndicatorStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.screenInset,
    marginBottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  content: {
    flex: 1,
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
