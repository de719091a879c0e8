import { defineThemedStyles } from '../../shared/theme/theme';

export const useNotesStyles = defineThemedStyles(({ sizes, spacing }) => ({
  controls: { gap: spacing.xs, paddingHorizontal: sizes.screenInset },
  colourFilter: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  list: { paddingHorizontal: sizes.screenInset, paddingBottom: spacing.xl },
  itemTitle: { paddingTop: spacing.lg },
}));
