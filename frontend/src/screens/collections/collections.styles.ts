import { defineThemedStyles } from '../../shared/theme/theme';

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
    rowGap: spacing.sm,
    columnGap: spacing.md,
    paddingHorizontal: sizes.screenInset,
  },
  card: {
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  fullWidth: { width: '100%' },
  carousel: { gap: spacing.lg, paddingHorizontal: sizes.screenInset },
  tile: { gap: spacing.xxs },
  tileName: { marginTop: spacing.xs },
}));
