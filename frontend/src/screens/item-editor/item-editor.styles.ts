import { defineThemedStyles } from '../../shared/theme/theme';

export const useItemEditorStyles = defineThemedStyles(({ spacing }) => ({
  form: { gap: spacing.lg, paddingTop: spacing.sm },
}));
