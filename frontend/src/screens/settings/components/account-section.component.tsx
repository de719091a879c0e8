import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Signal from 'lucide-react-native/icons/signal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { SectionLabel } from '../../../shared/components/list-row/section-label.component';
import { SwitchRow } from '../../../shared/components/list-row/switch-row.component';
import { StorageMeter } from '../../../shared/components/storage-meter/storage-meter.component';
import { usePreferences } from '../../../shared/context/preferences.hooks';
import { useServices } from '../../../shared/context/services.context';
import { useAppDispatch, useAppSelector } from '../../../shared/context/store.hooks';
import { formatBytes } from '../../../shared/domain/text/format-bytes';
import { selectAccount, selectIsSubscribed } from '../../../shared/services/account/account.slice';
import { syncPreferences } from '../../../shared/services/sync/sync.preferences';
import {
  selectIsSyncEnabled,
  selectSyncUserId,
} from '../../../shared/services/sync/sync.selectors';
import { selectSyncActivity, syncRequested } from '../../../shared/services/sync/sync.slice';
import { useAppTheme } from '../../../shared/theme/theme';
import { useSyncDescription } from './account-section.hooks';
import { useAccountSectionStyles } from './account-section.styles';
import { AccountSheet } from './account-sheet.component';

function SyncRows(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { values, changeValues } = usePreferences(syncPreferences);
  const isSubscribed = useAppSelector(selectIsSubscribed);
  const isSyncEnabled = useAppSelector(selectIsSyncEnabled);
  const canSync = useAppSelector(selectSyncUserId) !== null;
  const isSyncing = useAppSelector(selectSyncActivity).phase === 'syncing';
  const description = useSyncDescription();
  return (
    <>
      <SwitchRow
        icon={Cloud}
        label={t('sync')}
        description={description}
        value={isSyncEnabled}
        onValueChange={(isEnabled) =>
          isSubscribed ? changeValues({ isEnabled }) : navigation.navigate('Plans')
        }
      />
      {isSyncEnabled && (
        <>
          <ListRow
            icon={RefreshCw}
            label={t('syncNow')}
            disabled={!canSync}
            aria-busy={isSyncing}
            trailing={isSyncing ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
            onPress={() => dispatch(syncRequested())}
          />
          <SwitchRow
            icon={Signal}
            label={t('meteredUploads')}
            description={t('meteredUploadsDescription')}
            value={values.allowsMeteredUploads}
            onValueChange={(allowsMeteredUploads) => changeValues({ allowsMeteredUploads })}
          />
        </>
      )}
    </>
  );
}

function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useAccountSectionStyles();
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const [sheet, setSheet] = useState({ isVisible: false, email: '' });
  const hasLapsed = account?.tier === 'free' && account.usedBytes > 0;
  return (
    <>
      <ListRow
        icon={CircleUser}
        label={account?.email ?? t('signIn')}
        description={t(account ? 'signedIn' : 'signInDescription')}
        onPress={() =>
          account
            ? setSheet({ isVisible: true, email: account.email })
            : navigation.navigate('SignIn')
        }
      />
      <ListRow
        icon={CreditCard}
        label={t('plan')}
        description={
          hasLapsed ? t('lapsedDescription', { used: formatBytes(account.usedBytes) }) : undefined
        }
        value={t(`tiers.${account?.tier ?? 'free'}`)}
        onPress={() => navigation.navigate('Plans')}
      />
      <SyncRows />
      {account && account.tier !== 'free' && (
        <View style={styles.meter}>
          <StorageMeter usedBytes={account.usedBytes} quotaBytes={account.quotaBytes} />
        </View>
      )}
      <AccountSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation('account');
  const hasServer = useServices().configuration.backendUrl !== null;
  return (
    <>
      <SectionLabel text={t('sectionLabel')} />
      {hasServer ? (
        <AccountRows />
      ) : (
        <ListRow icon={CloudOff} label={t('noServerTitle')} description={t('noServerMessage')} />
      )}
    </>
  );
}
