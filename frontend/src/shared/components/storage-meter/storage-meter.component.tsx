import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '../../domain/text/format-bytes';
import { AppText } from '../app-text/app-text.component';
import { ProgressBar } from '../progress-bar/progress-bar.component';
import { useStorageMeterStyles } from './storage-meter.styles';

const NEARLY_FULL_PERCENT = 95;
const BAR_HEIGHT = 8;

export function StorageMeter({
  usedBytes,
  quotaBytes,
}: {
  usedBytes: number;
  quotaBytes: number;
}): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStorageMeterStyles();
  const percent = Math.min(100, (usedBytes / Math.max(quotaBytes, 1)) * 100);
  return (
    <View style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="label">{t('storage')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('storageUsage', { used: formatBytes(usedBytes), quota: formatBytes(quotaBytes) })}
        </AppText>
      </View>
      <ProgressBar
        percent={percent}
        label={t('storage')}
        height={BAR_HEIGHT}
        color={percent >= NEARLY_FULL_PERCENT ? 'danger' : 'accent'}
      />
    </View>
  );
}
