import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ProgressBar } from '../../../shared/components/progress-bar/progress-bar.component';
import type { Item } from '../../../shared/domain/item';
import { formatBytes } from '../../../shared/domain/text/format-bytes';
import { useIsTablet } from '../../../shared/theme/window-size.hooks';
import { ItemCover } from '../../../shared/widgets/item-cover/item-cover.component';
import { useItemDetailsStyles } from '../item-details.styles';

const PHONE_COVER = { maxWidth: 124, windowFraction: 0.32 };
const TABLET_COVER = { maxWidth: 220, windowFraction: 0.19 };

export function ItemHeader({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('itemDetails');
  const styles = useItemDetailsStyles();
  const { width } = useWindowDimensions();
  const { maxWidth, windowFraction } = useIsTablet() ? TABLET_COVER : PHONE_COVER;
  const { series, seriesIndex, pageCount } = item;
  const seriesText =
    series && seriesIndex !== null ? t('seriesPosition', { series, index: seriesIndex }) : series;
  const fileFacts = [
    item.format.toUpperCase(),
    pageCount && t('pageCount', { count: pageCount }),
    formatBytes(item.sizeBytes),
  ];
  return (
    <View style={styles.header}>
      <ItemCover item={item} width={Math.min(maxWidth, Math.round(width * windowFraction))} />
      <View style={styles.headerText}>
        {series !== null && seriesText !== item.title && (
          <AppText variant="label" color="accent" numberOfLines={2}>
            {seriesText}
          </AppText>
        )}
        <AppText role="heading" variant="title" numberOfLines={5}>
          {item.title}
        </AppText>
        {item.authors.length > 0 && (
          <AppText color="textSecondary" numberOfLines={2}>
            {item.authors.join(', ')}
          </AppText>
        )}
        <View style={styles.headerFooter}>
          <AppText variant="caption" color="textSecondary">
            {fileFacts.filter(Boolean).join(' · ')}
          </AppText>
          <ProgressBar percent={item.percent} />
          <AppText variant="caption" color="textSecondary">
            {t(`progress.${item.readStatus}`, { percent: Math.round(item.percent) })}
          </AppText>
        </View>
      </View>
    </View>
  );
}
