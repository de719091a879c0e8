import type { Facet } from '@endleaf/contracts/collection';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardColumns } from '../../shared/components/paged-list/card-columns.hooks';
import { useListMetrics } from '../../shared/components/paged-list/list-metrics.hooks';
import { usePageRange } from '../../shared/components/paged-list/page-range.hooks';
import {
  MIN_INDEXED_ENTRY_COUNT,
  PagedList,
} from '../../shared/components/paged-list/paged-list.component';
import { usePagedListStyles } from '../../shared/components/paged-list/paged-list.styles';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
  StatusView,
} from '../../shared/components/status-view/status-view.component';
import { SearchField } from '../../shared/components/text-field/search-field.component';
import { useFocusedQueryOptions } from '../../shared/context/focused-query.hooks';
import {
  type CollectionSummary,
  MIN_BROWSED_ITEM_COUNTS,
} from '../../shared/domain/library/collection';
import {
  useGetFacetPageQuery,
  useListFacetSectionsQuery,
} from '../../shared/services/library/collections.api';
import { CollectionRow } from '../../shared/widgets/collection-cells/collection-row.component';
import { useOpenCollection } from '../../shared/widgets/collection-cells/open-collection.hooks';

const ROW_HEIGHT = 78;

/** Every series, genre, author or tag, in alphabetical order. */
export function CollectionBrowserScreen({
  route,
}: StaticScreenProps<{ facet: Facet }>): ReactElement {
  const { facet } = route.params;
  const { t } = useTranslation('collections');
  const styles = usePagedListStyles();
  const navigation = useNavigation();
  const openCollection = useOpenCollection();
  const { fontScale } = useListMetrics();
  const { columnCount, cardWidth } = useCardColumns();
  const [searchText, setSearchText] = useState('');
  const query = { facet, searchText, minItemCount: MIN_BROWSED_ITEM_COUNTS[facet] };
  const { range, setVisibleIndex } = usePageRange(query, columnCount);
  const options = useFocusedQueryOptions();
  const result = useGetFacetPageQuery({ ...query, ...range }, options);
  const page = result.data;
  const { data: sections } = useListFacetSectionsQuery(query, options);
  const rowStyle = useMemo(() => ({ width: cardWidth, flexShrink: 1 }), [cardWidth]);
  const renderEntry = useCallback(
    (collection: CollectionSummary) => (
      <CollectionRow collection={collection} style={rowStyle} onPress={openCollection} />
    ),
    [openCollection, rowStyle],
  );

  const content = page ? (
    <PagedList
      page={page}
      columnCount={columnCount}
      rowHeight={Math.round(ROW_HEIGHT * fontScale)}
      renderEntry={renderEntry}
      onVisibleIndexChange={setVisibleIndex}
      sections={page.totalCount >= MIN_INDEXED_ENTRY_COUNT ? sections : undefined}
      emptyState={
        <StatusView
          icon={SearchX}
          title={t('noFacetsTitle')}
          message={t(searchText ? 'noFacetMatches' : 'noFacets')}
        />
      }
    />
  ) : (
    <LoadingView />
  );
  return (
    <ScreenLayout isFullWidth title={t(`facets.${facet}`)} onBack={navigation.goBack}>
      <View style={styles.search}>
        <SearchField
          label={t(`searchFacets.${facet}`)}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {result.isError ? <LoadErrorView onRetry={result.refetch} /> : content}
    </ScreenLayout>
  );
}
