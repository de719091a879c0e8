import { clampValue } from '@endleaf/contracts/geometry';
import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { IndexSection } from '../../domain/library/list-page';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../app-text/app-text.component';
import { usePagedListStyles } from './paged-list.styles';

const LABEL_HEIGHT = 18;

interface SectionIndexBarProps {
  sections: readonly IndexSection[];
  onSelect: (entryIndex: number) => void;
}

/** A touch selects among all sections, also when the height allows only some of their labels. */
export const SectionIndexBar = memo(function SectionIndexBar({
  sections,
  onSelect,
}: SectionIndexBarProps): ReactElement {
  const { t } = useTranslation('library');
  const styles = usePagedListStyles();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isTouched, setIsTouched] = useState(false);
  const touchedIndex = useRef<number | null>(null);
  const labelCount = Math.min(sections.length, Math.floor(availableHeight / LABEL_HEIGHT));
  const height = labelCount * LABEL_HEIGHT;

  function selectSection(index: number): void {
    const section = sections[index];
    if (!section) return;
    setSelectedIndex(index);
    onSelect(section.entryIndex);
  }

  function handleTouch({ y }: { y: number }): void {
    const index = clampValue(Math.floor((y / height) * sections.length), 0, sections.length - 1);
    setIsTouched(true);
    if (index !== touchedIndex.current) selectSection(index);
    touchedIndex.current = index;
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => {
      touchedIndex.current = null;
      setIsTouched(false);
    });
  const selectedLabel = sections[selectedIndex]?.label;

  return (
    // On Android, the content of a sheet is outside the app's root view.
    <GestureHandlerRootView
      style={styles.indexFrame}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('alphabetIndex')}
          aria-valuemin={0}
          aria-valuemax={sections.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={selectedLabel}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectSection(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          hitSlop={{ left: SPACING.md }}
          style={[styles.index, { height }]}
        >
          {Array.from({ length: labelCount }, (_, labelIndex) => (
            <AppText
              key={labelIndex}
              variant="badge"
              color="accent"
              allowFontScaling={false}
              style={styles.indexLabel}
            >
              {sections[Math.floor(((labelIndex + 0.5) / labelCount) * sections.length)]?.label}
            </AppText>
          ))}
        </View>
      </GestureDetector>
      {isTouched && (
        <View aria-hidden style={styles.indexBubble}>
          <AppText variant="display" color="textOnAccent">
            {selectedLabel}
          </AppText>
        </View>
      )}
    </GestureHandlerRootView>
  );
});
