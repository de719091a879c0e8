import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button/button.component';
import { ProgressBar } from '../../components/progress-bar/progress-bar.component';
import { ScreenLayout } from '../../components/screen-layout/screen-layout.component';
import { LoadingView, StatusView } from '../../components/status-view/status-view.component';
import type { Item } from '../../domain/item';
import { formatBytes } from '../../domain/text/format-bytes';
import type { DownloadBlocker } from '../../services/sync/prepare-item';
import { useItemAvailability } from './item-file-gate.hooks';

interface ItemFileGateProps {
  item: Item;
  onClose: () => void;
  children: ReactElement;
}

function NextStepButton({
  blocker,
  onRetry,
}: {
  blocker: DownloadBlocker;
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  switch (blocker) {
    case 'offline':
      return null;
    case 'signedOut':
      return <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />;
    case 'unsubscribed':
      return <Button label={t('download.seePlans')} onPress={() => navigation.navigate('Plans')} />;
    default:
      return <Button label={t('common:retry')} onPress={() => onRetry()} />;
  }
}

function SingleItemGate({ item, onClose, children }: ItemFileGateProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { status, percent, retryDownload } = useItemAvailability(item);
  if (status === 'ready') return children;
  if (status === 'checking') return <LoadingView />;
  const size = formatBytes(item.sizeBytes);
  return (
    <ScreenLayout title={item.title} onBack={onClose}>
      {status === 'downloading' ? (
        <StatusView
          icon={CloudDownload}
          title={t('download.title')}
          message={t('download.progress', {
            transferred: formatBytes((item.sizeBytes * percent) / 100),
            total: size,
          })}
        >
          <ProgressBar percent={percent} label={t('download.title')} />
          <Button variant="text" label={t('common:cancel')} onPress={() => onClose()} />
        </StatusView>
      ) : (
        <StatusView
          icon={CloudOff}
          title={t(`download.${status}.title`)}
          message={t(`download.${status}.message`, { size })}
        >
          <NextStepButton blocker={status} onRetry={retryDownload} />
        </StatusView>
      )}
    </ScreenLayout>
  );
}

/** Renders `children` once the item's file and its newest position are on this device. */
export function ItemFileGate(props: ItemFileGateProps): ReactElement {
  return <SingleItemGate key={props.item.id} {...props} />;
}
