import type { DocumentContract } from '@endleaf/contracts/engine/rpc';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EngineHost, type EngineHostProps } from './engine-host.component';

const styles = StyleSheet.create({
  // iOS suspends a WebView that is hidden or has no size, so this one stays behind later siblings.
  container: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, pointerEvents: 'none' },
});

export function HiddenEngineHost<Contract extends DocumentContract>(
  props: EngineHostProps<Contract>,
): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <EngineHost {...props} />
    </View>
  );
}
