import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { Touchable } from '../../components/touchable/touchable.component';
import type { CollectionSummary } from '../../domain/library/collection';
import { useCollectionCellStyles } from './collection-cells.styles';
import { describeCollection } from './collection-text';
import { CoverMosaic } from './cover-mosaic.component';
import { RuleChips } from './rule-chips.component';

interface CollectionRowProps {
  collection: CollectionSummary;
  mosaicSize?: number;
  style?: StyleProp<ViewStyle>;
  onPress: (collection: CollectionSummary) => void;
}

export const CollectionRow = memo(function CollectionRow({
  collection,
  mosaicSize = 64,
  style,
  onPress,
}: CollectionRowProps): ReactElement {
  const { t } = useTranslation(['collections', 'library']);
  const styles = useCollectionCellStyles();
  return (
    <Touchable
      testID="collection-cell"
      onPress={() => onPress(collection)}
      style={[styles.row, style]}
    >
      <CoverMosaic covers={collection.covers} size={mosaicSize} />
      <View style={styles.rowText}>
        <AppText testID="cell-title" variant="heading" numberOfLines={2}>
          {collection.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {describeCollection(t, collection)}
        </AppText>
        {collection.rules && <RuleChips rules={collection.rules} />}
      </View>
    </Touchable>
  );
});
