import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../shared/components/chip/chip.component';
import { useChipStyles } from '../../../shared/components/chip/chip.styles';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { useAppSelector } from '../../../shared/context/store.hooks';
import type { Item } from '../../../shared/domain/item';
import { createFacetKey } from '../../../shared/domain/metadata/facet-keys';
import { useListItemCollectionsQuery } from '../../../shared/services/library/collections.api';
import { selectIsOrganizingEnabled } from '../../../shared/services/organizer/organizer.selectors';
import { useOpenCollection } from '../../../shared/widgets/collection-cells/open-collection.hooks';

const MAX_AUTHOR_CHIP_COUNT = 2;

/** The item's authors, genres and tags. Each chip opens the other items that have it. */
export function FacetChips({ item }: { item: Item }): ReactElement {
  const styles = useChipStyles();
  const openCollection = useOpenCollection();
  const groups = [
    { facet: 'author', labels: item.authors.slice(0, MAX_AUTHOR_CHIP_COUNT), icon: User },
    { facet: 'genre', labels: item.genres, icon: undefined },
    { facet: 'tag', labels: item.tags, icon: Tag },
  ] as const;
  return (
    <View style={styles.group}>
      {groups.flatMap(({ facet, labels, icon }) =>
        labels.map((label) => (
          <Chip
            key={`${facet}/${label}`}
            label={label}
            trailingIcon={icon}
            onPress={() => openCollection({ source: facet, key: createFacetKey({ facet, label }) })}
          />
        )),
      )}
    </View>
  );
}

export function CollectionChips({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation('itemDetails');
  const styles = useChipStyles();
  const openCollection = useOpenCollection();
  const isOrganizingEnabled = useAppSelector(selectIsOrganizingEnabled);
  const { data = [] } = useListItemCollectionsQuery({ itemId });
  const collections = data.filter(({ source }) => isOrganizingEnabled || source === 'user');
  if (collections.length === 0) return null;
  return (
    <>
      <SectionLabel text={t('sections.collections')} />
      <View style={styles.group}>
        {collections.map((collection) => (
          <Chip
            key={`${collection.source}/${collection.key}`}
            label={collection.name}
            trailingIcon={ChevronRight}
            onPress={() => openCollection(collection)}
          />
        ))}
      </View>
    </>
  );
}
