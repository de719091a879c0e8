import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Button } from '../../shared/components/button/button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { LoadingView, StatusView } from '../../shared/components/status-view/status-view.component';
import { StorageMeter } from '../../shared/components/storage-meter/storage-meter.component';
import { useLegalLinks } from '../../shared/context/legal-links.hooks';
import { useAppSelector } from '../../shared/context/store.hooks';
import { selectAccount, selectIsSubscribed } from '../../shared/services/account/account.slice';
import { useListPlansQuery } from '../../shared/services/billing/billing.api';
import { selectNetworkState } from '../../shared/store/network.slice';
import { PlanCard } from './plan-card.component';
import { RESTORE_ACTION_ID, usePlanActions } from './plans.hooks';
import { usePlansStyles } from './plans.styles';

function PlanList(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = usePlansStyles();
  const account = useAppSelector(selectAccount);
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const { data: plans = [], isFetching, refetch } = useListPlansQuery();
  const { activeActionId, getMessage, choosePlan, restorePlan, manageSubscription } =
    usePlanActions();
  const legalLinks = useLegalLinks();
  const restoreMessage = getMessage(RESTORE_ACTION_ID);

  if (plans.length === 0 && isFetching) return <LoadingView />;
  if (plans.length === 0) {
    return (
      <StatusView
        icon={Store}
        title={t('plans.unavailableTitle')}
        message={t('plans.unavailableMessage')}
      >
        <Button label={t('common:retry')} onPress={() => void refetch()} />
      </StatusView>
    );
  }
  return (
    <View style={styles.content}>
      {account && isSubscribed ? (
        <StorageMeter usedBytes={account.usedBytes} quotaBytes={account.quotaBytes} />
      ) : (
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {t('plans.headline')}
          </AppText>
          <AppText color="textSecondary">{t('plans.introduction')}</AppText>
        </View>
      )}
      {plans.map((plan) => (
        <PlanCard
          key={plan.planId}
          plan={plan}
          isCurrent={account?.tier === plan.tier}
          isSubscribed={isSubscribed}
          message={getMessage(plan.planId)}
          isBusy={activeActionId === plan.planId}
          disabled={activeActionId !== null}
          onPress={() => choosePlan(plan)}
        />
      ))}
      <View>
        {isSubscribed && (
          <Button variant="text" label={t('plans.manage')} onPress={manageSubscription} />
        )}
        <Button
          variant="text"
          label={t('plans.restore')}
          isBusy={activeActionId === RESTORE_ACTION_ID}
          disabled={activeActionId !== null}
          onPress={restorePlan}
        />
        {restoreMessage !== undefined && (
          <AppText role="alert" variant="detail" style={styles.centeredText}>
            {restoreMessage}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('plans.terms')}
      </AppText>
      <View style={styles.legalLinks}>
        {legalLinks.map((link) => (
          <Button key={link.label} variant="text" {...link} />
        ))}
      </View>
    </View>
  );
}

export function PlansScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'plans' });
  const navigation = useNavigation();
  const { isOnline } = useAppSelector(selectNetworkState);
  return (
    <ScreenLayout title={t('title')} onBack={() => navigation.goBack()} isScrollable>
      {isOnline ? (
        <PlanList />
      ) : (
        <StatusView icon={CloudOff} title={t('offlineTitle')} message={t('offlineMessage')} />
      )}
    </ScreenLayout>
  );
}
