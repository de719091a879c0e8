import { defineThemedStyles } from '../../../../shared/theme/theme';

export const useComicStyles = defineThemedStyles(({ spacing }) => ({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  placeholder: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  centeredText: { textAlign: 'center' },
}));
