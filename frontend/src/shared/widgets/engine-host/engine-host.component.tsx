import type { DocumentContract, EventHandlers } from '@endleaf/contracts/engine/rpc';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import type { EngineViewHandle } from '../../bridge/engine-view';
import { useLatestValue } from '../../context/latest-value.hooks';
import { useServices } from '../../context/services.context';
import {
  createEngineConnection,
  type EngineConnection,
  requireEngineAsset,
} from '../../services/engine/engine-connection';

export interface EngineHostProps<Contract extends DocumentContract> {
  contract: Contract;
  accessibilityLabel: string;
  events: EventHandlers<Contract>;
  /**
   * Called after the first load and after each restart, when the document has lost its state.
   * `restart` reloads a document that stopped responding. The returned function runs on disconnect.
   */
  onConnect: (connection: EngineConnection<Contract>, restart: () => void) => void | (() => void);
  /** Called before the automatic restart that follows the loss of the WebView's process. */
  onProcessTerminated?: () => void;
}

/** Runs the engine document that `contract` names, and restarts it when its process ends. */
export function EngineHost<Contract extends DocumentContract>(
  props: EngineHostProps<Contract>,
): ReactElement {
  const { EngineView, fileStorage } = useServices().adapters;
  const latestProps = useLatestValue(props);
  const viewRef = useRef<EngineViewHandle>(null);
  const linkRef = useRef<{
    connection: EngineConnection<Contract>;
    onDisconnect: void | (() => void);
  } | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  const disconnect = useCallback((): void => {
    const link = linkRef.current;
    linkRef.current = null;
    link?.onDisconnect?.();
    link?.connection.close();
  }, []);
  useEffect(() => disconnect, [disconnect]);

  function restart(): void {
    disconnect();
    setRestartCount((count) => count + 1);
  }

  function connect(): void {
    disconnect();
    const connection = createEngineConnection({
      contract: props.contract,
      fileStorage,
      getEventHandlers: () => latestProps.current.events,
      postMessage: (message) => viewRef.current?.postMessage(message),
    });
    linkRef.current = {
      connection,
      onDisconnect: latestProps.current.onConnect(connection, restart),
    };
  }

  return (
    <EngineView
      key={restartCount}
      ref={viewRef}
      html={requireEngineAsset(`documents/${props.contract.name}.html`)}
      accessibilityLabel={props.accessibilityLabel}
      onLoad={connect}
      onMessage={(message) => linkRef.current?.connection.receiveMessage(message)}
      onProcessTerminated={() => {
        latestProps.current.onProcessTerminated?.();
        restart();
      }}
    />
  );
}
