import { defineThemedStyles } from '../../theme/theme';

export const useScreenLayoutStyles = defineThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  tabTitle: { flex: 1, marginHorizontal: spacing.md },
  body: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, paddingHorizontal: sizes.screenInset },
}));
