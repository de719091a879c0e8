import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Chip } from '../../shared/components/chip/chip.component';
import { useCardColumns } from '../../shared/components/paged-list/card-columns.hooks';
import type { ItemSummary } from '../../shared/domain/item';
import { getIdleDuration, getRadarReason } from '../../shared/domain/radar';
import { ItemCover } from '../../shared/widgets/item-cover/item-cover.component';
import { useRadarStyles } from './radar.styles';

const COVER_WIDTH = 64;

interface RadarCardProps {
  item: ItemSummary;
  now: number;
  onOpen: () => void;
  onHide: (visibility: 'snoozed' | 'dismissed') => void;
}

export function RadarCard({ item, now, onOpen, onHide }: RadarCardProps): ReactElement {
  const { t } = useTranslation(['radar', 'common']);
  const styles = useRadarStyles();
  const { cardWidth } = useCardColumns();
  const { unit, count } = getIdleDuration(item, now);
  return (
    <View testID="radar-card" style={[styles.card, { width: cardWidth }]}>
      <View style={styles.summary}>
        <ItemCover item={item} width={COVER_WIDTH} />
        <View style={styles.details}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {item.title}
          </AppText>
          {item.authors.length > 0 && (
            <AppText variant="detail" color="textSecondary" numberOfLines={1}>
              {item.authors.join(', ')}
            </AppText>
          )}
          <AppText variant="detail" color="accent">
            {t(`reasons.${getRadarReason(item)}`, {
              percent: Math.round(item.percent),
              duration: t(unit, { count }),
            })}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Chip isSelected label={t('common:open')} onPress={onOpen} />
        <Chip label={t('snooze')} onPress={() => onHide('snoozed')} />
        <Chip label={t('dismiss')} onPress={() => onHide('dismissed')} />
      </View>
    </View>
  );
}
