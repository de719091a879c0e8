import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { EngineViewProps } from '../../shared/bridge/engine-view';

/** An https origin makes the document a secure context. The reserved domain never resolves. */
const BASE_URL = 'https://engine.endleaf.invalid/';

/** On iOS, an empty `menuItems` equals the property's default and is ignored. */
const SYSTEM_MENU_ITEMS: WebViewProps['suppressMenuItems'] = [
  'cut',
  'copy',
  'paste',
  'replace',
  'bold',
  'italic',
  'underline',
  'select',
  'selectAll',
  'translate',
  'lookup',
  'share',
];

const styles = StyleSheet.create({ view: { backgroundColor: 'transparent' } });

function isEngineUrl(url: string): boolean {
  return url === BASE_URL || url.startsWith('about:') || url.startsWith('blob:');
}

export function WebViewEngineView({
  ref,
  html,
  accessibilityLabel,
  onLoad,
  onMessage,
  onProcessTerminated,
}: EngineViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const hasLoadedRef = useRef(false);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      style={styles.view}
      // The library passes any URL outside `originWhitelist` to the system, without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isEngineUrl(url)}
      onLoad={() => {
        // Android can report one load more than once.
        if (!hasLoadedRef.current) onLoad();
        hasLoadedRef.current = true;
      }}
      // Every frame of a book has a blob URL. The document's own sender URL varies by platform
      // and WebView version: its origin, the base URL or `about:blank`.
      onMessage={({ nativeEvent }) =>
        !nativeEvent.url.startsWith('blob:') && onMessage(nativeEvent.data)
      }
      onContentProcessDidTerminate={() => onProcessTerminated()}
      onRenderProcessGone={() => onProcessTerminated()}
      menuItems={[]}
      suppressMenuItems={SYSTEM_MENU_ITEMS}
      allowsLinkPreview={false}
      allowsInlineMediaPlayback
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      dataDetectorTypes={['none']}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      textZoom={100}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}
