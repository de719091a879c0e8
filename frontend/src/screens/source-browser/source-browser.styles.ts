import { defineThemedStyles } from '../../shared/theme/theme';

export const ROW_COVER_WIDTH = 48;
export const SHEET_COVER_WIDTH = 96;

export const useSourceBrowserStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  inset: { paddingHorizontal: sizes.screenInset },
  breadcrumbs: { flexGrow: 0, flexShrink: 0 },
  breadcrumbList: { alignItems: 'center', paddingHorizontal: spacing.md },
  breadcrumb: {
    minWidth: sizes.touchTarget,
    maxWidth: 200,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.control,
    paddingLeft: sizes.screenInset,
    paddingRight: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  rowBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: sizes.screenInset,
    paddingVertical: spacing.sm,
  },
  rowText: { flex: 1, gap: spacing.xxs },
  rowAccessory: { width: sizes.touchTarget, alignItems: 'center' },
  iconTile: {
    width: ROW_COVER_WIDTH,
    height: ROW_COVER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  listStatus: { padding: sizes.screenInset },
  failure: { gap: spacing.sm },
  retryButton: { marginTop: spacing.md },
  centeredText: { textAlign: 'center' },
  selectionBar: { paddingHorizontal: sizes.screenInset, paddingVertical: spacing.sm },
  details: { gap: spacing.md },
  detailsHeader: { flexDirection: 'row', gap: spacing.lg },
  fileActions: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
