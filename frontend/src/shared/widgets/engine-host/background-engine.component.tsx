import { backgroundContract } from '@endleaf/contracts/engine/background';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services.context';
import { HiddenEngineHost } from './hidden-engine-host.component';

/** Hosts the document whose workers run `AppServices.engine` jobs. */
export function BackgroundEngine(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  return (
    <HiddenEngineHost
      contract={backgroundContract}
      accessibilityLabel={t('backgroundEngine')}
      events={{ jobOutput: (output) => engine.receiveOutput(output) }}
      onConnect={(connection, restart) => engine.attachDocument(connection, restart)}
    />
  );
}
