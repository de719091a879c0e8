import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
  StatusView,
} from '../../shared/components/status-view/status-view.component';
import { useFocusedQueryOptions } from '../../shared/context/focused-query.hooks';
import { useGetRadarQuery } from '../../shared/services/radar/radar.api';
import { RadarCard } from './radar-card.component';
import { useHideFromRadar } from './radar.hooks';
import { useRadarStyles } from './radar.styles';

export function RadarScreen(): ReactElement {
  const { t } = useTranslation(['radar', 'common']);
  const navigation = useNavigation();
  const styles = useRadarStyles();
  const hideItem = useHideFromRadar();
  const { data, isError, refetch } = useGetRadarQuery(undefined, useFocusedQueryOptions());

  function renderStatus(): ReactElement | null {
    if (isError) return <LoadErrorView onRetry={refetch} />;
    if (!data) return <LoadingView />;
    return data.items.length === 0 ? (
      <StatusView icon={Radar} title={t('emptyTitle')} message={t('emptyMessage')} />
    ) : null;
  }

  const status = renderStatus();
  return (
    <ScreenLayout title={t('common:tabs.radar')} isFullWidth isScrollable={!status}>
      {status ?? (
        <AppText variant="detail" color="textSecondary">
          {t('intro')}
        </AppText>
      )}
      {!status && (
        <View style={styles.cards}>
          {data?.items.map((item) => (
            <RadarCard
              key={item.id}
              item={item}
              now={data.now}
              onOpen={() => navigation.navigate('Reader', { itemId: item.id })}
              onHide={(visibility) => void hideItem(item, visibility)}
            />
          ))}
        </View>
      )}
    </ScreenLayout>
  );
}
