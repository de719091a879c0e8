import { TIER_QUOTA_BYTES } from '@endleaf/contracts/api/account';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../shared/bridge/billing-client';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Button, type ButtonProps } from '../../shared/components/button/button.component';
import { formatBytes } from '../../shared/domain/text/format-bytes';
import { useAppTheme } from '../../shared/theme/theme';
import { usePlansStyles } from './plans.styles';

interface PlanCardProps extends Pick<ButtonProps, 'isBusy' | 'disabled' | 'onPress'> {
  plan: Plan;
  isCurrent: boolean;
  isSubscribed: boolean;
  message?: string;
}

export function PlanCard({
  plan,
  isCurrent,
  isSubscribed,
  message,
  ...buttonProps
}: PlanCardProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = usePlansStyles();
  const { colors, sizes } = useAppTheme();
  const name = t(`tiers.${plan.tier}`);
  return (
    <View style={[styles.card, isCurrent && styles.currentCard]}>
      <View>
        <View style={styles.cardHeader}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            <AppText variant="title">{plan.displayPrice}</AppText>{' '}
            {t(`plans.periods.${plan.period.unit}`, { count: plan.period.count })}
          </AppText>
        </View>
        <AppText>{t('plans.quota', { quota: formatBytes(TIER_QUOTA_BYTES[plan.tier]) })}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t(`plans.audiences.${plan.tier}`)}
        </AppText>
      </View>
      {isCurrent ? (
        <View style={styles.currentLabel}>
          <CircleCheck size={sizes.icon} color={colors.accent} />
          <AppText variant="heading" color="accent">
            {t('plans.current')}
          </AppText>
        </View>
      ) : (
        <>
          {message !== undefined && (
            <AppText role="alert" variant="detail" color="accent">
              {message}
            </AppText>
          )}
          <Button
            label={t(isSubscribed ? 'plans.switch' : 'plans.choose', { plan: name })}
            {...buttonProps}
          />
        </>
      )}
    </View>
  );
}
