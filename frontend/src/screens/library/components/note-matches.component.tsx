import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import type { NoteMatch } from '../../../shared/database/queries/library.queries';
import { useLibraryStyles } from '../library.styles';
import { CardCarousel } from './card-carousel.component';

/** The notes that match the search text. Each opens the reader at its passage. */
export const NoteMatches = memo(function NoteMatches({
  notes,
}: {
  notes: readonly NoteMatch[];
}): ReactElement {
  const { t } = useTranslation('library');
  const styles = useLibraryStyles();
  const navigation = useNavigation();
  return (
    <CardCarousel
      title={t('noteMatches')}
      cards={notes}
      onPress={({ itemId, locator }) => {
        Keyboard.dismiss();
        navigation.navigate('Reader', { itemId, locator });
      }}
      renderContent={({ excerpt, itemTitle }) => (
        <View style={styles.cardBody}>
          <AppText variant="detail" numberOfLines={3}>
            {excerpt.prefix}
            <AppText variant="label" color="accent">
              {excerpt.match}
            </AppText>
            {excerpt.suffix}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {itemTitle}
          </AppText>
        </View>
      )}
    />
  );
});
