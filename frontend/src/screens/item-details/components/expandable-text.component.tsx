import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useItemDetailsStyles } from '../item-details.styles';

const COLLAPSED_LINE_COUNT = 4;

/** Shows a toggle only when the text overflows, which an invisible copy with one more line reveals. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('itemDetails');
  const styles = useItemDetailsStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const collapsedText = text.replace(/\n+/g, ' ');
  return (
    <View style={styles.clippedText}>
      <AppText
        aria-hidden
        variant="detail"
        numberOfLines={COLLAPSED_LINE_COUNT + 1}
        onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
        style={styles.measuredText}
      >
        {collapsedText}
      </AppText>
      <AppText
        variant="detail"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
      >
        {isExpanded ? text : collapsedText}
      </AppText>
      {(isExpanded || measuredHeight > visibleHeight + 1) && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.textToggle}
        >
          <AppText variant="label" color="accent">
            {t(isExpanded ? 'showLess' : 'showMore')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
