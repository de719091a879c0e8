import { defineThemedStyles } from '../../shared/theme/theme';

export const TILE_MOSAIC_SIZE = 148;

export const useCollectionsStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  content: { paddingBottom: spacing.xl },
  inset: { paddingHorizontal: sizes.screenInset },
  sectionHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: sizes.screenInset,
    paddingRight: spacing.xs,
  },
  section: { paddingBottom: spacing.md },
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenInset,
  },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  fullWidth: { width: '100%' },
  carousel: { gap: spacing.lg, paddingHorizontal: sizes.screenInset },
  tile: { width: TILE_MOSAIC_SIZE, gap: spacing.xxs },
  tileName: { marginTop: spacing.xs },
}));
