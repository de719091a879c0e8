import { defineThemedStyles } from '../../shared/theme/theme';

export const useCollectionDetailsStyles = defineThemedStyles(({ sizes, spacing }) => ({
  header: {
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    paddingHorizontal: sizes.screenInset,
    paddingBottom: spacing.xs,
  },
  summary: { flexDirection: 'row', gap: spacing.lg },
  summaryText: { flex: 1, gap: spacing.xs },
  progress: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
  missing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  missingText: { flex: 1 },
  reorderRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  handle: { width: sizes.control + spacing.sm, height: sizes.control + spacing.xl },
}));
