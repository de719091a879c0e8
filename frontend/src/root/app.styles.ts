import { defineThemedStyles } from '../shared/theme/theme';

export const useAppStyles = defineThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.screen },
}));
