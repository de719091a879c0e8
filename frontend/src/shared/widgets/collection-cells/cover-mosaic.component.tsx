import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CollectionSummary } from '../../domain/library/collection';
import { COVER_ASPECT_RATIO, SPACING } from '../../theme/tokens';
import { ItemCover } from '../item-cover/item-cover.component';
import { useCollectionCellStyles } from './collection-cells.styles';

/** One large and two small covers, which together fill a square of side `size`. */
export function CoverMosaic({
  covers,
  size,
}: Pick<CollectionSummary, 'covers'> & { size: number }): ReactElement {
  const styles = useCollectionCellStyles();
  const largeWidth = (size - SPACING.xxs) * COVER_ASPECT_RATIO;
  const smallWidth = (largeWidth - SPACING.xxs) / 2;

  function renderSlot(index: number, width: number): ReactElement {
    const cover = covers[index];
    return cover ? (
      <ItemCover item={cover} width={width} />
    ) : (
      <View style={[styles.emptySlot, { width, aspectRatio: COVER_ASPECT_RATIO }]} />
    );
  }

  return (
    <View aria-hidden style={[styles.mosaic, { width: size }]}>
      {renderSlot(0, largeWidth)}
      <View style={styles.mosaicColumn}>
        {renderSlot(1, smallWidth)}
        {renderSlot(2, smallWidth)}
      </View>
    </View>
  );
}
