import { defineThemedStyles } from '../../theme/theme';

export const useModalStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  previewSheet: {
    maxHeight: '60%',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
  },
  tallSheet: { height: '85%' },
  sheetHeader: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenInset,
    paddingRight: spacing.xs,
  },
  sheetTitle: { flex: 1 },
  sheetContent: { paddingHorizontal: sizes.screenInset, paddingBottom: spacing.lg },
  sheetFooter: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenInset,
    paddingVertical: spacing.md,
  },
  dialog: {
    flexGrow: 0,
    width: '86%',
    maxWidth: 380,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  dialogContent: { gap: spacing.md, padding: spacing.xl },
  dialogButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  dialogButton: { flexGrow: 1 },
}));
