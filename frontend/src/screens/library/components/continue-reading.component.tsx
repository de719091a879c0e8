import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import type { LibraryEntry } from '../../../shared/domain/library/library-query';
import { EntryCover } from '../../../shared/widgets/item-list/entry-cover.component';
import { EntryProgress } from '../../../shared/widgets/item-list/entry-progress.component';
import { useLibraryStyles } from '../library.styles';
import { CardCarousel } from './card-carousel.component';

const COVER_WIDTH = 60;

export const ContinueReading = memo(function ContinueReading({
  entries,
}: {
  entries: readonly LibraryEntry[];
}): ReactElement {
  const { t } = useTranslation('library');
  const styles = useLibraryStyles();
  const navigation = useNavigation();
  return (
    <CardCarousel
      title={t('continueReading')}
      cards={entries}
      getLabel={({ title, percent }) => t('continueItem', { title, percent: Math.round(percent) })}
      onPress={({ id }) => navigation.navigate('Reader', { itemId: id })}
      renderContent={(entry) => (
        <>
          <EntryCover entry={entry} width={COVER_WIDTH} />
          <View style={styles.cardBody}>
            <View>
              <AppText variant="heading" numberOfLines={2}>
                {entry.title}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={1}>
                {entry.authorLine}
              </AppText>
            </View>
            <EntryProgress
              percent={entry.percent}
              readStatus={entry.readStatus}
              format={entry.format}
            />
          </View>
        </>
      )}
    />
  );
});
