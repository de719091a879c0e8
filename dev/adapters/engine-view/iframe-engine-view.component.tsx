import type { EngineViewProps } from '@endleaf/frontend/src/shared/bridge/engine-view';
import { useLatestValue } from '@endleaf/frontend/src/shared/context/latest-value.hooks';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

const TERMINATION_EVENT = 'endleaf:terminate-engine';

export function terminateEngineViews(): void {
  window.dispatchEvent(new Event(TERMINATION_EVENT));
}

/** Gives an iframe the asynchronous, string-only messaging of react-native-webview. */
export function IframeEngineView({
  ref,
  html,
  accessibilityLabel,
  ...callbacks
}: EngineViewProps): ReactElement {
  const latestCallbacks = useLatestValue(callbacks);
  const portRef = useRef<MessagePort | null>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => portRef.current?.postMessage(message) }),
    [],
  );

  useEffect(() => {
    const reportTermination = (): void => latestCallbacks.current.onProcessTerminated();
    window.addEventListener(TERMINATION_EVENT, reportTermination);
    return () => {
      window.removeEventListener(TERMINATION_EVENT, reportTermination);
      portRef.current?.close();
    };
  }, [latestCallbacks]);

  function connectFrame(frameWindow: Window): void {
    const { port1: appPort, port2: framePort } = new MessageChannel();
    appPort.onmessage = (event) => latestCallbacks.current.onMessage(event.data as string);
    framePort.onmessage = (event) =>
      frameWindow.dispatchEvent(new MessageEvent('message', { data: event.data }));
    Object.assign(frameWindow, {
      ReactNativeWebView: {
        postMessage: (message: unknown) => framePort.postMessage(String(message)),
      },
    });
    portRef.current = appPort;
    latestCallbacks.current.onLoad();
  }

  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      tabIndex={-1}
      onLoad={(event) => connectFrame(event.currentTarget.contentWindow as Window)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
