import { defineThemedStyles } from '../../theme/theme';

/** The width that the alphabet index adds to a list's right inset. */
export const INDEX_GUTTER_WIDTH = 16;

export const usePagedListStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: { flex: 1 },
  search: { paddingHorizontal: sizes.screenInset, paddingBottom: spacing.xs },
  content: { paddingBottom: spacing.lg },
  indexedHeader: { marginRight: INDEX_GUTTER_WIDTH + spacing.md },
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: sizes.screenInset },
  indexedRow: { marginRight: INDEX_GUTTER_WIDTH },
  indexFrame: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: spacing.sm,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  index: { width: INDEX_GUTTER_WIDTH + sizes.screenInset },
  indexLabel: { flex: 1, textAlign: 'center', userSelect: 'none' },
  indexBubble: {
    position: 'absolute',
    right: sizes.control + spacing.lg,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
  },
}));
