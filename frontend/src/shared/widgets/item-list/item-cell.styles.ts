import { defineThemedStyles } from '../../theme/theme';
import { OPACITY } from '../../theme/tokens';

export const ROW_COVER_WIDTH = 56;

/** The part of a stack's width that shows the volumes behind its cover. */
export const STACK_DEPTH_RATIO = 0.08;

export const useItemCellStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => {
  const badge = {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  } as const;
  const bar = { height: 3, borderRadius: radii.pill };
  return {
    gridCell: { alignSelf: 'flex-start' },
    rowCell: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rowText: { flex: 1, gap: spacing.xxs },
    progress: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xxs,
    },
    gridText: { paddingTop: spacing.xxs },
    progressTrack: { ...bar, flex: 1, backgroundColor: colors.divider },
    progressFill: { ...bar, backgroundColor: colors.accent },
    finishedFill: { ...bar, backgroundColor: colors.success },
    stack: { justifyContent: 'flex-end' },
    stackLayer: {
      position: 'absolute',
      borderRadius: radii.sm,
      backgroundColor: colors.textSecondary,
      opacity: OPACITY.disabled,
    },
    countBadge: {
      ...badge,
      left: spacing.xs,
      bottom: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
    },
    syncBadge: { ...badge, right: spacing.xs, bottom: spacing.xs, padding: spacing.xs },
    errorBadge: { backgroundColor: colors.danger },
    checkBox: {
      ...badge,
      top: spacing.xs,
      right: spacing.xs,
      width: sizes.icon + spacing.xs,
      height: sizes.icon + spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.textOnScrim,
    },
    checkedBox: { backgroundColor: colors.accent },
  };
});
