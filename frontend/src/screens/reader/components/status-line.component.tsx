import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import type { PageColors } from '../../../shared/theme/palettes';
import { type OpenedDocument, STATUS_LINE_HEIGHT } from '../modes/reading-mode';
import { describeDuration, describePagePosition, describePercent } from '../reader.labels';
import { useReaderStyles } from '../reader.styles';

/** The line has a fixed height, which limits how far its text can grow. */
const FONT_SCALE_LIMIT = 1.4;

interface StatusLineProps {
  location: ReaderLocation;
  pages: OpenedDocument['pages'];
  pageColors: PageColors;
  /** Shares the line's row, where it covers no text. */
  accessory: ReactElement | null;
  onPress: () => void;
}

/** The progress below the page. It is also how a screen reader's user reaches the bars. */
export function StatusLine({
  location,
  pages,
  pageColors,
  accessory,
  onPress,
}: StatusLineProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useReaderStyles();
  const insets = useSafeAreaInsets();
  const { pageIndex, minutesLeftInSection } = location;
  const textProps = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: FONT_SCALE_LIMIT,
  } as const;
  const colorStyle = { color: pageColors.textSecondary };

  function describeProgress(): string {
    if (pages && pageIndex !== undefined) return describePagePosition(pageIndex, pages);
    if (minutesLeftInSection === undefined) return location.sectionLabel;
    return t('timeLeftInChapter', { duration: describeDuration(minutesLeftInSection) });
  }

  return (
    <View style={[styles.statusRow, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        style={[
          styles.statusBackground,
          { height: STATUS_LINE_HEIGHT + insets.bottom, backgroundColor: pageColors.background },
        ]}
      />
      <Pressable
        role="button"
        aria-label={t('showControls')}
        accessibilityHint={`${describeProgress()}, ${describePercent(location.percent)}`}
        onPress={() => onPress()}
        style={[styles.statusButton, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.statusLine}>
          <AppText
            testID="reader-progress"
            {...textProps}
            style={[colorStyle, styles.shrinkingText]}
          >
            {describeProgress()}
          </AppText>
          {pages && (
            <AppText {...textProps} style={[colorStyle, styles.statusSection]}>
              {location.sectionLabel}
            </AppText>
          )}
          <AppText testID="reader-percent" {...textProps} style={colorStyle}>
            {describePercent(location.percent)}
          </AppText>
        </View>
      </Pressable>
      {accessory && (
        <View style={[styles.statusAccessory, { marginBottom: insets.bottom }]}>{accessory}</View>
      )}
    </View>
  );
}
