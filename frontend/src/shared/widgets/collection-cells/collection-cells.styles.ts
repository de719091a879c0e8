import { defineThemedStyles } from '../../theme/theme';

export const useCollectionCellStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  mosaic: { flexDirection: 'row', justifyContent: 'space-between' },
  mosaicColumn: { alignItems: 'flex-end', justifyContent: 'space-between', overflow: 'hidden' },
  singleTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1, gap: spacing.xxs },
  rules: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  rule: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
}));
