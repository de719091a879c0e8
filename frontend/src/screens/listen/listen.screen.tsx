import { speechContract } from '@endleaf/contracts/engine/speech';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/button/button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
  MissingItemView,
  StatusView,
} from '../../shared/components/status-view/status-view.component';
import { useQuerySnapshot } from '../../shared/context/query-snapshot.hooks';
import { getItem } from '../../shared/database/queries/item.queries';
import type { Item } from '../../shared/domain/item';
import { useIsLandscape } from '../../shared/theme/window-size.hooks';
import { HiddenEngineHost } from '../../shared/widgets/engine-host/hidden-engine-host.component';
import { ItemFileGate } from '../../shared/widgets/item-file-gate/item-file-gate.component';
import { AudiobookPlayer } from './components/audiobook-player.component';
import { useAudiobook } from './listen.hooks';

function ListenSession({
  item,
  locator,
  onRetry,
}: {
  item: Item;
  locator: string | undefined;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['listen', 'common']);
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const { state, speechDocument } = useAudiobook(item, locator);

  function renderContent(): ReactElement {
    if (typeof state !== 'string')
      return <AudiobookPlayer item={item} audiobook={state} hasTwoPanes={isLandscape} />;
    if (state === 'loading') return <LoadingView />;
    return (
      <StatusView
        icon={VolumeOff}
        title={t(`problems.${state}.title`)}
        message={t(`problems.${state}.message`)}
      >
        {state !== 'noText' && <Button label={t('common:retry')} onPress={onRetry} />}
      </StatusView>
    );
  }

  return (
    <>
      <HiddenEngineHost
        contract={speechContract}
        accessibilityLabel={t('engine')}
        events={{}}
        onConnect={speechDocument.attachConnection}
      />
      <ScreenLayout
        title={t('title')}
        onBack={navigation.goBack}
        isFullWidth={isLandscape}
        isScrollable={typeof state !== 'string'}
      >
        {renderContent()}
      </ScreenLayout>
    </>
  );
}

export function ListenScreen({
  route,
}: StaticScreenProps<{ itemId: string; locator?: string }>): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const snapshot = useQuerySnapshot(getItem, route.params.itemId);
  const [attemptCount, setAttemptCount] = useState(0);

  if (snapshot.state !== 'loaded' || !snapshot.value) {
    return (
      <ScreenLayout title={t('title')} onBack={navigation.goBack}>
        {snapshot.state === 'loading' && <LoadingView />}
        {snapshot.state === 'failed' && <LoadErrorView onRetry={snapshot.retry} />}
        {snapshot.state === 'loaded' && <MissingItemView onClose={navigation.goBack} />}
      </ScreenLayout>
    );
  }
  return (
    <ItemFileGate item={snapshot.value} onClose={navigation.goBack}>
      <ListenSession
        key={attemptCount}
        item={snapshot.value}
        locator={route.params.locator}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </ItemFileGate>
  );
}
