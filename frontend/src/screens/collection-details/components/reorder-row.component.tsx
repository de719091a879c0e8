import { clampValue } from '@endleaf/contracts/geometry';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import type { LibraryEntry } from '../../../shared/domain/library/library-query';
import { EntryCover } from '../../../shared/widgets/item-list/entry-cover.component';
import { ROW_COVER_WIDTH } from '../../../shared/widgets/item-list/item-cell.styles';
import { useCollectionDetailsStyles } from '../collection-details.styles';

const SHIFT_TIMING = { duration: 120 };
/** Below the scroll view's touch slop, so that the handle takes the gesture first. */
const DRAG_ACTIVATION_DISTANCE = 4;

export interface DragState {
  sourceIndex: number;
  targetIndex: number;
  offset: number;
}

interface ReorderRowProps {
  entry: LibraryEntry;
  index: number;
  lastIndex: number;
  rowHeight: number;
  drag: SharedValue<DragState | null>;
  onDrop: (targetIndex: number) => void;
  onPress: () => void;
}

export function ReorderRow({
  entry,
  index,
  lastIndex,
  rowHeight,
  drag,
  onDrop,
  onPress,
}: ReorderRowProps): ReactElement {
  const { t } = useTranslation('collections');
  const styles = useCollectionDetailsStyles();
  const gesture = Gesture.Pan()
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      const targetIndex = clampValue(index + Math.round(translationY / rowHeight), 0, lastIndex);
      drag.set({ sourceIndex: index, targetIndex, offset: translationY });
    })
    .onEnd((_event, isCompleted) => {
      const targetIndex = drag.get()?.targetIndex ?? index;
      if (!isCompleted || targetIndex === index) {
        drag.set(null);
        return;
      }
      drag.set({ sourceIndex: index, targetIndex, offset: (targetIndex - index) * rowHeight });
      scheduleOnRN(onDrop, targetIndex);
    });
  const offsetStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (!state || state.sourceIndex === index)
      return { transform: [{ translateY: state?.offset ?? 0 }] };
    const direction = Math.sign(state.sourceIndex - index);
    const isDisplaced = (index - state.targetIndex) * direction >= 0;
    return {
      transform: [
        { translateY: withTiming(isDisplaced ? direction * rowHeight : 0, SHIFT_TIMING) },
      ],
    };
  });
  return (
    <Animated.View testID="reorder-row" style={[styles.reorderRow, offsetStyle]}>
      <EntryCover entry={entry} width={ROW_COVER_WIDTH} />
      <View style={styles.summaryText}>
        <AppText variant="heading" numberOfLines={2}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {entry.authorLine}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View>
          <ToolbarButton
            icon={GripVertical}
            label={t('reorder.move', { title: entry.title })}
            color="textSecondary"
            onPress={() => drag.get() === null && onPress()}
            style={styles.handle}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
