import { defineThemedStyles } from '../../shared/theme/theme';

export const useLibraryStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  headerSearch: { flex: 2, marginRight: spacing.sm },
  controlRow: { flexDirection: 'row', alignItems: 'center' },
  gridSpacer: { height: spacing.sm },
  chips: { paddingHorizontal: sizes.screenInset, paddingTop: spacing.xxs },
  carouselTitle: { marginHorizontal: sizes.screenInset, marginVertical: spacing.sm },
  carousel: { gap: spacing.md, paddingHorizontal: sizes.screenInset, paddingBottom: spacing.xs },
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  cardBody: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
}));
