import { MAX_LISTED_MATCH_COUNT } from '@endleaf/contracts/limits';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { SearchField } from '../../../shared/components/text-field/search-field.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useTextSearch } from '../hooks/text-search.hooks';
import { describeSection } from '../reader.labels';
import type { ReaderSheetProps } from './sheet.types';
import { useSheetStyles } from './sheets.styles';

export function SearchSheet({
  session,
  openedDocument,
  isVisible,
  onClose,
}: ReaderSheetProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const { query, setQuery, matches, isSearching } = useTextSearch(session.commands.searchText);

  function describeResult(): string {
    const count = matches.length;
    if (isSearching) return t('search.searching', { count });
    if (count === MAX_LISTED_MATCH_COUNT) return t('search.truncated', { count });
    return count > 0 ? t('search.matchCount', { count }) : t('search.noMatches');
  }

  // Choosing a match keeps the search, and its marks on the page. Closing the sheet ends it.
  function endSearch(): void {
    setQuery('');
    onClose();
  }

  return (
    <BottomSheet title={t('search.title')} isTall isVisible={isVisible} onClose={endSearch}>
      <View style={styles.controls}>
        <SearchField
          label={t('search.field')}
          autoFocus={query === ''}
          value={query}
          onChangeText={setQuery}
        />
        {query.trim() !== '' && (
          <AppText aria-live="polite" variant="caption" color="textSecondary">
            {describeResult()}
          </AppText>
        )}
      </View>
      <FlashList
        data={matches}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: match }) => (
          <Touchable
            testID="search-match"
            onPress={() => session.goToFromSheet({ locator: match.locator })}
            style={styles.row}
          >
            <View style={styles.rowContent}>
              <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                {describeSection(match, openedDocument)}
              </AppText>
              <AppText variant="detail">
                {match.textBefore}
                <AppText variant="label" color="accent">
                  {match.matchedText}
                </AppText>
                {match.textAfter}
              </AppText>
            </View>
          </Touchable>
        )}
      />
    </BottomSheet>
  );
}
