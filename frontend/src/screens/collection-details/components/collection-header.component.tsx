import { useNavigation } from '@react-navigation/native';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { ProgressBar } from '../../../shared/components/progress-bar/progress-bar.component';
import type { CollectionDetails } from '../../../shared/database/queries/collection.queries';
import { useAppTheme } from '../../../shared/theme/theme';
import { useIsTablet } from '../../../shared/theme/window-size.hooks';
import { describeSeriesRun } from '../../../shared/widgets/collection-cells/collection-text';
import { CoverMosaic } from '../../../shared/widgets/collection-cells/cover-mosaic.component';
import { RuleChips } from '../../../shared/widgets/collection-cells/rule-chips.component';
import { useCollectionDetailsStyles } from '../collection-details.styles';

const PHONE_MOSAIC_SIZE = 136;
const TABLET_MOSAIC_SIZE = 212;

export const CollectionHeader = memo(function CollectionHeader({
  collection,
}: {
  collection: CollectionDetails;
}): ReactElement {
  const { t } = useTranslation('collections');
  const styles = useCollectionDetailsStyles();
  const { colors, sizes } = useAppTheme();
  const navigation = useNavigation();
  const { source, name, itemCount, finishedCount, nextEntry } = collection;
  const rules =
    source === 'user' ? collection.rules : [{ field: source, op: 'is' as const, value: name }];
  const mosaicSize = useIsTablet() ? TABLET_MOSAIC_SIZE : PHONE_MOSAIC_SIZE;
  const seriesRun = describeSeriesRun(collection);
  const volumes = collection.missingVolumes
    .map(({ first, last }) => (first === last ? `#${first}` : `#${first}–${last}`))
    .join(', ');
  const nextAction = t(
    nextEntry?.readStatus === 'unread' && finishedCount === 0 ? 'start' : 'continue',
  );
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <CoverMosaic covers={collection.covers} size={mosaicSize} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="title" numberOfLines={4}>
            {name}
          </AppText>
          {seriesRun !== '' && (
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {seriesRun}
            </AppText>
          )}
          {itemCount > 0 && (
            <View style={styles.progress}>
              <AppText variant="caption" color="textSecondary">
                {t('readCount', { finishedCount, itemCount })}
              </AppText>
              <ProgressBar
                percent={(100 * finishedCount) / itemCount}
                color={nextEntry ? 'accent' : 'success'}
              />
            </View>
          )}
        </View>
      </View>
      {rules && <RuleChips rules={rules} />}
      {volumes !== '' && (
        <View style={styles.missing}>
          <BookDashed size={sizes.iconSmall} color={colors.textSecondary} />
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={3}
            style={styles.missingText}
          >
            {t('missingVolumes', { volumes })}
          </AppText>
        </View>
      )}
      {nextEntry && (
        <Button
          icon={BookOpen}
          label={
            source === 'series' && nextEntry.seriesIndex !== null
              ? t('nextVolume', { action: nextAction, index: nextEntry.seriesIndex })
              : nextAction
          }
          onPress={() => navigation.navigate('Reader', { itemId: nextEntry.id })}
        />
      )}
    </View>
  );
});
