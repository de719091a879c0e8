import { defineThemedStyles } from '../../shared/theme/theme';

export const useSignInStyles = defineThemedStyles(({ spacing }) => ({
  form: { gap: spacing.lg, paddingTop: spacing.lg },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
}));
