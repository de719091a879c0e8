import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Highlighter from 'lucide-react-native/icons/highlighter';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AnnotationCard } from '../../shared/components/annotation-card/annotation-card.component';
import { AppText } from '../../shared/components/app-text/app-text.component';
import {
  LoadErrorView,
  LoadingView,
  StatusView,
} from '../../shared/components/status-view/status-view.component';
import type { NoteFilter } from '../../shared/database/queries/note-list.queries';
import { useListNotesInfiniteQuery } from '../../shared/services/notes/notes.api';
import { useNotesStyles } from './notes.styles';

export function NoteList({ filter }: { filter: NoteFilter }): ReactElement {
  const { t } = useTranslation('notes');
  const styles = useNotesStyles();
  const navigation = useNavigation();
  const { data, isError, hasNextPage, refetch, fetchNextPage } = useListNotesInfiniteQuery(filter);
  const rows = useMemo(() => data?.pages.flat(), [data]);

  if (isError) return <LoadErrorView onRetry={refetch} />;
  if (!rows) return <LoadingView />;
  if (rows.length === 0) {
    return filter.query === '' && filter.colour === null ? (
      <StatusView icon={Highlighter} title={t('emptyTitle')} message={t('emptyMessage')} />
    ) : (
      <StatusView icon={SearchX} title={t('noMatchesTitle')} message={t('noMatchesMessage')} />
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && void fetchNextPage()}
      renderItem={({ item: row, index }) => (
        <>
          {row.itemId !== rows[index - 1]?.itemId && (
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.itemTitle}>
              {row.itemTitle}
            </AppText>
          )}
          <AnnotationCard
            annotation={row}
            onPress={() =>
              navigation.navigate('Reader', { itemId: row.itemId, locator: row.locator })
            }
          />
        </>
      )}
    />
  );
}
