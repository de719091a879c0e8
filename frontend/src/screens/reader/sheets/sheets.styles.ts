import { StyleSheet } from 'react-native';
import { defineThemedStyles } from '../../../shared/theme/theme';

export const useSheetStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  controls: { gap: spacing.sm, paddingHorizontal: sizes.screenInset, paddingBottom: spacing.sm },
  list: { paddingHorizontal: sizes.screenInset, paddingBottom: spacing.lg },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  rowContent: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  thumbnailGrid: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  thumbnailCell: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  thumbnail: {
    width: '100%',
    aspectRatio: 0.7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  currentThumbnail: { borderColor: colors.accent },
  stack: { gap: spacing.md },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 4 },
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  nextItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.screen,
  },
}));
