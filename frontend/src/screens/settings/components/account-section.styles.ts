import { defineThemedStyles } from '../../../shared/theme/theme';

export const useAccountSectionStyles = defineThemedStyles(({ spacing }) => ({
  meter: { marginTop: spacing.md },
}));
