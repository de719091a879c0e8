import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import {
  ToolbarButton,
  type ToolbarButtonProps,
} from '../../../shared/components/button/toolbar-button.component';
import { ValueSlider } from '../../../shared/components/value-slider/value-slider.component';
import type { OpenedDocument, ReadingModeController } from '../modes/reading-mode';
import { describeDuration, describePagePosition, describePercent } from '../reader.labels';
import { useReaderStyles } from '../reader.styles';

interface PositionScrubberProps {
  location: ReaderLocation;
  openedDocument: OpenedDocument;
  commands: ReadingModeController;
}

/** Scrubs by page where the format has pages, and otherwise by percentage. */
export function PositionScrubber({
  location,
  openedDocument: { pages, isRightToLeft },
  commands,
}: PositionScrubberProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useReaderStyles();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const value = pages ? (location.pageIndex ?? 0) : location.percent;
  const percent =
    draggedValue === null
      ? location.percent
      : pages
        ? ((draggedValue + 1) / pages.count) * 100
        : draggedValue;

  function describeProgress(): string {
    if (pages) return describePagePosition(draggedValue ?? value, pages);
    if (location.minutesLeftInItem === undefined || draggedValue !== null) return '';
    return t('timeLeftInItem', { duration: describeDuration(location.minutesLeftInItem) });
  }

  function getTurnProps(isForward: boolean): Pick<ToolbarButtonProps, 'label' | 'onPress'> {
    return {
      label: t(isForward ? 'nextPage' : 'previousPage'),
      onPress: () => commands.turnPage(isForward ? 'forward' : 'backward'),
    };
  }

  return (
    <View>
      <View style={styles.scrubberLabels}>
        <AppText
          testID="reader-progress"
          variant="caption"
          color="textSecondary"
          style={styles.shrinkingText}
        >
          {describeProgress()}
        </AppText>
        <AppText testID="reader-percent" variant="captionBold">
          {describePercent(percent)}
        </AppText>
      </View>
      <View style={styles.scrubberRow}>
        <ToolbarButton icon={ChevronLeft} color="textSecondary" {...getTurnProps(isRightToLeft)} />
        <ValueSlider
          label={t('position')}
          value={value}
          minimumValue={0}
          maximumValue={pages ? Math.max(1, pages.count - 1) : 100}
          step={pages ? 1 : 0.1}
          disabled={pages?.count === 1}
          inverted={isRightToLeft}
          onSlidingStart={setDraggedValue}
          onValueChange={(nextValue) =>
            setDraggedValue((current) => (current === null ? null : nextValue))
          }
          onSlidingComplete={(nextValue) => {
            setDraggedValue(null);
            commands.goTo(pages ? { pageIndex: nextValue } : { percent: nextValue });
          }}
          style={styles.scrubber}
        />
        <ToolbarButton
          icon={ChevronRight}
          color="textSecondary"
          {...getTurnProps(!isRightToLeft)}
        />
      </View>
    </View>
  );
}
