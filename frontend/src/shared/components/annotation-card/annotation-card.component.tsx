import type { Annotation } from '@endleaf/contracts/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ANNOTATION_SWATCHES } from '../../theme/palettes';
import { defineThemedStyles } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';
import { Touchable } from '../touchable/touchable.component';

const useStyles = defineThemedStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  colourBar: { width: 4, borderRadius: radii.pill },
  content: { flex: 1, gap: spacing.xs },
}));

export interface AnnotationCardProps {
  annotation: Pick<Annotation, 'colour' | 'noteText' | 'percent' | 'quote' | 'sectionLabel'>;
  onPress: () => void;
}

export function AnnotationCard({ annotation, onPress }: AnnotationCardProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const { colour, noteText, percent, quote, sectionLabel } = annotation;
  return (
    <Touchable
      testID="annotation-card"
      accessibilityHint={t(`annotation.colours.${colour}`)}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.colourBar, { backgroundColor: ANNOTATION_SWATCHES[colour] }]} />
      <View style={styles.content}>
        <AppText
          variant="detail"
          color={noteText === null ? 'text' : 'textSecondary'}
          numberOfLines={4}
        >
          {quote}
        </AppText>
        {noteText !== null && <AppText numberOfLines={8}>{noteText}</AppText>}
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {[t('percent', { percent: Math.round(percent) }), sectionLabel]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}
