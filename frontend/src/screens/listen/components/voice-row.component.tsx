import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Voice } from '../../../shared/bridge/speech-synthesizer';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { formatLanguage } from '../../../shared/domain/text/format-language';
import { useAppTheme } from '../../../shared/theme/theme';
import { useListenStyles } from '../listen.styles';

export function VoiceRow({
  voices,
  voiceId,
  onChange,
}: {
  voices: Voice[];
  voiceId: string;
  onChange: (voiceId: string) => void;
}): ReactElement {
  const { t } = useTranslation('listen');
  const styles = useListenStyles();
  const { colors, sizes } = useAppTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const voice = voices.find(({ id }) => id === voiceId);
  return (
    <>
      <ListRow
        label={t('voice')}
        description={voice && `${voice.name} · ${formatLanguage(voice.language)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('voice')}
        isTall
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlashList
          data={voices}
          contentContainerStyle={styles.voiceList}
          renderItem={({ item: { id, name, language } }) => (
            <ListRow
              role="radio"
              aria-checked={id === voiceId}
              label={name}
              description={formatLanguage(language)}
              trailing={id === voiceId ? <Check size={sizes.icon} color={colors.accent} /> : null}
              onPress={() => {
                setIsSheetVisible(false);
                onChange(id);
              }}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
