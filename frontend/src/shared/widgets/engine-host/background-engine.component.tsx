import { backgroundContract } from '@endleaf/contracts/engine/background';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/services.context';
import { EngineHost } from './engine-host.component';

const styles = StyleSheet.create({
  // iOS suspends a WebView that is hidden or has no size, so this one stays behind the screens.
  container: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, pointerEvents: 'none' },
});

/** Hosts the document whose workers run `AppServices.engine` jobs. */
export function BackgroundEngine(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useServices();
  return (
    <View aria-hidden style={styles.container}>
      <EngineHost
        contract={backgroundContract}
        accessibilityLabel={t('backgroundEngine')}
        events={{ jobOutput: (output) => engine.receiveOutput(output) }}
        onConnect={(connection, restart) => engine.attachDocument(connection, restart)}
      />
    </View>
  );
}
