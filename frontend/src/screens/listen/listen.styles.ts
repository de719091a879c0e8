import { defineThemedStyles } from '../../shared/theme/theme';

export const useListenStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, gap: spacing.xs },
  sentenceCard: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 150,
    marginVertical: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  sentenceContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  sentence: { fontWeight: 'normal' },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressSlider: { flex: 1 },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.md,
  },
  playButton: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  skipButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skipLabel: { position: 'absolute' },
  voiceList: { paddingHorizontal: sizes.screenInset },
}));
