import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ContentsEntryList } from '../../../shared/components/contents-entry-list/contents-entry-list.component';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { SettingRow } from '../../../shared/components/setting-row/setting-row.component';
import { ValueSlider } from '../../../shared/components/value-slider/value-slider.component';
import type { Item } from '../../../shared/domain/item';
import { formatLanguage } from '../../../shared/domain/text/format-language';
import type { Audiobook } from '../../../shared/services/speech/audiobook.service';
import { useIsTablet } from '../../../shared/theme/window-size.hooks';
import { ItemCover } from '../../../shared/widgets/item-cover/item-cover.component';
import { hasMatchingVoice } from '../listen.hooks';
import { useListenStyles } from '../listen.styles';
import { TransportControls } from './transport-controls.component';
import { VoiceRow } from './voice-row.component';

const PHONE_SIZES = { coverWidth: 72, textVariant: 'title' } as const;
const TABLET_SIZES = { coverWidth: 180, textVariant: 'display' } as const;

export function AudiobookPlayer({
  item,
  audiobook,
  hasTwoPanes,
}: {
  item: Item;
  audiobook: Audiobook;
  hasTwoPanes: boolean;
}): ReactElement {
  const { t } = useTranslation(['listen', 'reader']);
  const styles = useListenStyles();
  const { player, contents, voices, language } = audiobook;
  const {
    status,
    rate,
    voiceId,
    cursor: { sentence, charIndex },
  } = useSyncExternalStore(player.subscribe, player.getState);
  const [areChaptersVisible, setAreChaptersVisible] = useState(false);
  const isTablet = useIsTablet();
  const { coverWidth, textVariant } = isTablet ? TABLET_SIZES : PHONE_SIZES;
  const percent = status === 'ended' ? 100 : sentence.percent;

  return (
    <View
      style={[
        styles.player,
        hasTwoPanes && styles.panes,
        hasTwoPanes && !isTablet && styles.shortPanes,
      ]}
    >
      <View style={hasTwoPanes ? styles.pane : styles.player}>
        <View style={styles.summary}>
          <ItemCover item={item} width={coverWidth} />
          <View style={styles.titles}>
            <AppText variant={textVariant} numberOfLines={2}>
              {item.title}
            </AppText>
            <AppText color="textSecondary" numberOfLines={1}>
              {item.authors.join(', ')}
            </AppText>
          </View>
        </View>
        <ScrollView
          nestedScrollEnabled
          style={styles.sentenceCard}
          contentContainerStyle={styles.sentenceContent}
        >
          {status === 'paused' && !hasMatchingVoice(audiobook) && (
            <AppText variant="detail" color="accent">
              {t('languageMissing', { language: formatLanguage(language ?? '') })}
            </AppText>
          )}
          {(status === 'ended' || status === 'failed') && (
            <AppText
              role="alert"
              variant="detail"
              color={status === 'failed' ? 'danger' : 'accent'}
            >
              {t(status)}
            </AppText>
          )}
          <AppText testID="current-sentence" variant={textVariant} style={styles.sentence}>
            <AppText variant={textVariant} color="accent" style={styles.sentence}>
              {sentence.text.slice(0, charIndex)}
            </AppText>
            {sentence.text.slice(charIndex)}
          </AppText>
        </ScrollView>
      </View>
      <View style={hasTwoPanes && styles.pane}>
        <View style={styles.progressRow}>
          <ValueSlider
            label={t('position')}
            value={percent}
            minimumValue={0}
            maximumValue={100}
            onSlidingComplete={(value) => audiobook.seekToTarget({ percent: value })}
            style={styles.progressSlider}
          />
          <AppText variant="label">{t('reader:percent', { percent: Math.round(percent) })}</AppText>
        </View>
        <TransportControls
          isPlaying={status === 'playing'}
          onToggle={() => (status === 'playing' ? player.pausePlayback() : player.startPlayback())}
          onSkip={(seconds) =>
            void player.seekTo((cursor, source) => source.skipSeconds(cursor, seconds * rate))
          }
        />
        <SettingRow label={t('speed')} value={t('rate', { rate: rate.toFixed(1) })}>
          <ValueSlider
            label={t('speed')}
            value={rate}
            minimumValue={0.5}
            maximumValue={2}
            step={0.1}
            onSlidingComplete={(value) => player.changeSettings({ rate: Number(value.toFixed(1)) })}
          />
        </SettingRow>
        {contents.length > 0 && (
          <ListRow
            label={t('chapters')}
            description={contents[sentence.contentsIndex ?? -1]?.label}
            onPress={() => setAreChaptersVisible(true)}
          />
        )}
        <VoiceRow
          voices={voices}
          voiceId={voiceId}
          onChange={(nextVoiceId) => player.changeSettings({ voiceId: nextVoiceId })}
        />
      </View>
      <BottomSheet
        title={t('chapters')}
        isTall
        isVisible={areChaptersVisible}
        onClose={() => setAreChaptersVisible(false)}
      >
        <ContentsEntryList
          entries={contents}
          currentIndex={sentence.contentsIndex}
          onPress={(locator) => {
            setAreChaptersVisible(false);
            audiobook.seekToTarget({ locator });
          }}
        />
      </BottomSheet>
    </View>
  );
}
