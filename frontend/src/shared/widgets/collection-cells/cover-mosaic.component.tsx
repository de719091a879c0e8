import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CollectionSummary } from '../../domain/library/collection';
import { useAppTheme } from '../../theme/theme';
import { COVER_ASPECT_RATIO, SPACING } from '../../theme/tokens';
import { ItemCover } from '../item-cover/item-cover.component';
import { useCollectionCellStyles } from './collection-cells.styles';

/**
 * Fills a square of side `size` with one large and two small covers. Two covers overlap instead,
 * and a single one is centred.
 */
export function CoverMosaic({
  covers: [first, second, third],
  size,
}: Pick<CollectionSummary, 'covers'> & { size: number }): ReactElement {
  const styles = useCollectionCellStyles();
  const { colors } = useAppTheme();
  const height = size - SPACING.xxs;
  const largeWidth = height * COVER_ASPECT_RATIO;
  const smallWidth = (largeWidth - SPACING.xxs) / 2;
  return (
    <View aria-hidden style={[second ? styles.mosaic : styles.singleTile, { width: size, height }]}>
      {first ? (
        <ItemCover item={first} width={largeWidth} />
      ) : (
        <BookDashed size={smallWidth} color={colors.textSecondary} strokeWidth={1.5} />
      )}
      {second && (
        <View style={[styles.mosaicColumn, { width: smallWidth }]}>
          <ItemCover item={second} width={third ? smallWidth : largeWidth} />
          {third && <ItemCover item={third} width={smallWidth} />}
        </View>
      )}
    </View>
  );
}
