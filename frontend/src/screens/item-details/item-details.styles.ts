import { StyleSheet } from 'react-native';
import { defineThemedStyles } from '../../shared/theme/theme';

export const useItemDetailsStyles = defineThemedStyles(({ colors, radii, sizes, spacing }) => ({
  panes: { flexDirection: 'row', gap: spacing.xxl },
  pane: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    marginBottom: spacing.md,
  },
  headerText: { flex: 1, alignSelf: 'stretch', gap: spacing.xs },
  headerFooter: { marginTop: 'auto', paddingTop: spacing.sm, gap: spacing.xs },
  clippedText: { overflow: 'hidden' },
  measuredText: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  textToggle: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  actionRow: { flexDirection: 'row', gap: spacing.sm },
  actionTile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  centeredText: { textAlign: 'center' },
  fact: {
    minHeight: 56,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  factCaptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  deleteButton: { marginTop: spacing.xl },
}));
