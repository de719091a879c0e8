import { useNavigation } from '@react-navigation/native';
import Drama from 'lucide-react-native/icons/drama';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Button } from '../../shared/components/button/button.component';
import { ListRow } from '../../shared/components/list-row/list-row.component';
import { useCardColumns } from '../../shared/components/paged-list/card-columns.hooks';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
} from '../../shared/components/status-view/status-view.component';
import { useFocusedQueryOptions } from '../../shared/context/focused-query.hooks';
import { usePreferences } from '../../shared/context/preferences.hooks';
import type { CollectionOverview } from '../../shared/database/queries/collection.queries';
import { AUTOMATIC_FACETS } from '../../shared/domain/library/collection';
import { useGetCollectionOverviewQuery } from '../../shared/services/library/collections.api';
import { generalPreferences } from '../../shared/services/preferences/general.preferences';
import { CollectionRow } from '../../shared/widgets/collection-cells/collection-row.component';
import { useOpenCollection } from '../../shared/widgets/collection-cells/open-collection.hooks';
import { useCollectionsStyles } from './collections.styles';
import { CollectionSection } from './components/collection-section.component';
import { FacetCarousel } from './components/facet-carousel.component';
import { HiddenCollections } from './components/hidden-collections.component';

const CARD_MOSAIC_SIZE = 84;

const OverviewSections = memo(function OverviewSections({
  overview,
}: {
  overview: CollectionOverview;
}): ReactElement {
  const { t } = useTranslation('collections');
  const styles = useCollectionsStyles();
  const navigation = useNavigation();
  const openCollection = useOpenCollection();
  const { isOrganizingEnabled } = usePreferences(generalPreferences).values;
  const { cardWidth } = useCardColumns();
  const { userCollections } = overview;
  const browseRows = [
    { facet: 'author', icon: Users, count: overview.authorCount },
    { facet: 'genre', icon: Drama, count: overview.genreCount },
    { facet: 'tag', icon: Tags, count: overview.tagCount },
  ] as const;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CollectionSection title={t('yours')}>
        <View style={styles.cards}>
          {userCollections.length === 0 && (
            <AppText variant="detail" color="textSecondary" style={styles.fullWidth}>
              {t('createHint')}
            </AppText>
          )}
          {userCollections.map((collection) => (
            <CollectionRow
              key={collection.key}
              collection={collection}
              mosaicSize={CARD_MOSAIC_SIZE}
              style={[styles.card, { width: cardWidth }]}
              onPress={openCollection}
            />
          ))}
          <Button
            variant="dashed"
            icon={Plus}
            label={t('create')}
            onPress={() => navigation.navigate('CollectionEditor', {})}
            style={{ width: cardWidth }}
          />
        </View>
      </CollectionSection>
      {isOrganizingEnabled && AUTOMATIC_FACETS.some((facet) => overview[facet].totalCount > 0) ? (
        AUTOMATIC_FACETS.map((facet) => (
          <FacetCarousel key={facet} facet={facet} page={overview[facet]} />
        ))
      ) : (
        <CollectionSection title={t('automatic')}>
          <AppText variant="detail" color="textSecondary" style={styles.inset}>
            {t(isOrganizingEnabled ? 'automaticHint' : 'automaticOff')}
          </AppText>
        </CollectionSection>
      )}
      <CollectionSection title={t('browse')}>
        <View style={styles.inset}>
          {browseRows.map(({ facet, icon, count }) => (
            <ListRow
              key={facet}
              icon={icon}
              label={t(`facets.${facet}`)}
              value={String(count)}
              onPress={() => navigation.navigate('CollectionBrowser', { facet })}
            />
          ))}
          {isOrganizingEnabled && <HiddenCollections collections={overview.hiddenCollections} />}
        </View>
      </CollectionSection>
    </ScrollView>
  );
});

export function CollectionsScreen(): ReactElement {
  const { t } = useTranslation('collections');
  const result = useGetCollectionOverviewQuery({}, useFocusedQueryOptions());
  const overview = result.data;
  const content = overview ? <OverviewSections overview={overview} /> : <LoadingView />;
  return (
    <ScreenLayout isFullWidth title={t('title')}>
      {result.isError ? <LoadErrorView onRetry={result.refetch} /> : content}
    </ScreenLayout>
  );
}
