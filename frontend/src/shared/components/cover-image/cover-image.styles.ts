import { Platform, StyleSheet } from 'react-native';
import { COVER_LABEL_COLORS } from '../../theme/cover-palettes';
import { defineThemedStyles } from '../../theme/theme';

const LABEL_TEXT = {
  color: COVER_LABEL_COLORS.text,
  fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
  textAlign: 'center',
} as const;

export const useCoverImageStyles = defineThemedStyles(({ colors, radii, typography }) => ({
  cover: { borderRadius: radii.sm, backgroundColor: colors.control, overflow: 'hidden' },
  // Separates a white page from a light screen, and a black cover from a dark one.
  image: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  generated: { alignItems: 'center', justifyContent: 'center' },
  pattern: { position: 'absolute', top: 0, left: 0 },
  label: { backgroundColor: COVER_LABEL_COLORS.background },
  labelFrame: { borderWidth: 1 },
  title: { ...LABEL_TEXT, fontWeight: typography.title.fontWeight },
  author: LABEL_TEXT,
}));
