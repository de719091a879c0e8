import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Chip } from '../../../shared/components/chip/chip.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { useActionAfterHide } from '../../../shared/components/modal/modal.hooks';
import { listBylines } from '../entry-text';
import { SHEET_COVER_WIDTH, useSourceBrowserStyles } from '../source-browser.styles';
import { EntryThumbnail } from './entry-thumbnail.component';
import { FormatButtons, type FormatButtonsProps } from './format-buttons.component';

const MAX_SUBJECT_COUNT = 12;

interface EntryDetailsSheetProps extends Omit<FormatButtonsProps, 'onOpenItem'> {
  onHidden: () => void;
}

/** Opens when it mounts. */
export function EntryDetailsSheet({
  onHidden,
  ...buttonProps
}: EntryDetailsSheetProps): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceBrowserStyles();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(true);
  const { closeThenRun, runPendingAction } = useActionAfterHide(() => setIsVisible(false));
  const { source, entry } = buttonProps;
  const subjects = [...new Set(entry.fields?.subjects)].filter(Boolean).slice(0, MAX_SUBJECT_COUNT);
  const description = entry.fields?.description ?? '';
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('browser.details')}
      onClose={() => setIsVisible(false)}
      onHidden={() => {
        onHidden();
        runPendingAction();
      }}
    >
      <View style={styles.details}>
        <View style={styles.detailsHeader}>
          <EntryThumbnail sourceId={source.id} entry={entry} width={SHEET_COVER_WIDTH} />
          <View style={styles.rowText}>
            <AppText variant="heading" numberOfLines={5}>
              {entry.title}
            </AppText>
            {listBylines(t, entry).map((text, index) => (
              <AppText key={index} variant="detail" color="textSecondary" numberOfLines={2}>
                {text}
              </AppText>
            ))}
          </View>
        </View>
        {subjects.length > 0 && (
          <View style={styles.chips}>
            {subjects.map((subject) => (
              <Chip key={subject} label={subject} />
            ))}
          </View>
        )}
        <FormatButtons
          {...buttonProps}
          onOpenItem={(itemId) => closeThenRun(() => navigation.navigate('Reader', { itemId }))}
        />
        {description !== '' && <AppText variant="detail">{description}</AppText>}
      </View>
    </BottomSheet>
  );
}
