import { defineThemedStyles } from '../../theme/theme';

export const useLabelFieldStyles = defineThemedStyles(({ spacing }) => ({
  form: { gap: spacing.md },
  suggestions: { gap: spacing.sm, paddingTop: spacing.xs },
  suggestion: { maxWidth: 260 },
}));
