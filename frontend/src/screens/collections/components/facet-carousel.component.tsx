import type { Facet } from '@endleaf/contracts/collection';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { useMountedCards } from '../../../shared/components/paged-list/offscreen-content.hooks';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import type { CollectionSummary } from '../../../shared/domain/library/collection';
import type { ListPage } from '../../../shared/domain/library/list-page';
import { useIsTablet } from '../../../shared/theme/window-size.hooks';
import { describeCollection } from '../../../shared/widgets/collection-cells/collection-text';
import { CoverMosaic } from '../../../shared/widgets/collection-cells/cover-mosaic.component';
import { useOpenCollection } from '../../../shared/widgets/collection-cells/open-collection.hooks';
import { useCollectionsStyles } from '../collections.styles';
import { CollectionSection } from './collection-section.component';

const PHONE_TILE_SIZE = 148;
const TABLET_TILE_SIZE = 212;

/** The first automatic collections of a facet, with a link to all of them. */
export function FacetCarousel({
  facet,
  page,
}: {
  facet: Facet;
  page: ListPage<CollectionSummary>;
}): ReactElement | null {
  const { t } = useTranslation(['collections', 'library']);
  const styles = useCollectionsStyles();
  const navigation = useNavigation();
  const openCollection = useOpenCollection();
  const tileSize = useIsTablet() ? TABLET_TILE_SIZE : PHONE_TILE_SIZE;
  const collections = useMountedCards(page.entries, {
    cardWidth: tileSize,
    getKey: ({ key }) => key,
  });
  if (page.totalCount === 0) return null;
  const name = t(`facets.${facet}`);
  return (
    <CollectionSection
      title={name}
      action={
        <Button
          variant="text"
          label={t('seeAll')}
          aria-label={t('seeAllOf', { name })}
          onPress={() => navigation.navigate('CollectionBrowser', { facet })}
        />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.carousel}
      >
        {collections.map((collection) => (
          <Touchable
            key={collection.key}
            testID="collection-cell"
            onPress={() => openCollection(collection)}
            style={[styles.tile, { width: tileSize }]}
          >
            <CoverMosaic covers={collection.covers} size={tileSize} />
            <AppText testID="cell-title" variant="label" numberOfLines={2} style={styles.tileName}>
              {collection.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {describeCollection(t, collection)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </CollectionSection>
  );
}
