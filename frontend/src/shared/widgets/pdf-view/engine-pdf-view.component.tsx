import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { type PdfContract, pdfContract, type PdfMatch } from '@endleaf/contracts/engine/pdf';
import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { PdfViewProps } from '../../bridge/pdf-view';
import { useLatestValue } from '../../context/latest-value.hooks';
import { useServices } from '../../context/services.context';
import { createCommandSender } from '../../services/engine/engine-command';
import type { EngineConnection } from '../../services/engine/engine-connection';
import { monitorLiveness } from '../../services/engine/liveness-monitor';
import { EngineHost } from '../engine-host/engine-host.component';

/** Shows a PDF with pdf.js in the engine. */
export function EnginePdfView({ ref, ...props }: PdfViewProps): ReactElement {
  const { t } = useTranslation('pdf');
  const { crashReporter } = useServices().adapters;
  const { appearance, highlights } = props;
  const latestProps = useLatestValue(props);
  const connectionRef = useRef<EngineConnection<PdfContract> | null>(null);
  const searchRef = useRef<{ id: number; onMatches?: (matches: PdfMatch[]) => void }>({ id: 0 });

  const sendCommand = useMemo(
    () => createCommandSender(() => connectionRef.current, crashReporter),
    [crashReporter],
  );

  useEffect(() => void sendCommand('setAppearance', appearance), [appearance, sendCommand]);
  useEffect(() => void sendCommand('setHighlights', highlights), [highlights, sendCommand]);

  useImperativeHandle(
    ref,
    () => ({
      goTo: (locator) => void sendCommand('goTo', { locator }),
      turnPage: (step) => void sendCommand('turnPage', { step }),
      clearSelection: () => void sendCommand('clearSelection', {}),
      async readStructure() {
        if (!connectionRef.current) throw new Error('readStructure requires an open document');
        return connectionRef.current.callMethod('readStructure', {});
      },
      searchText({ query, signal, onMatches }) {
        const searchId = searchRef.current.id + 1;
        searchRef.current = { id: searchId, onMatches };
        signal.addEventListener('abort', () => {
          if (searchRef.current.id === searchId)
            void sendCommand('searchText', { searchId, query: '' });
        });
        return sendCommand('searchText', { searchId, query });
      },
    }),
    [sendCommand],
  );

  function openDocument(
    connection: EngineConnection<PdfContract>,
    restart: () => void,
  ): () => void {
    connectionRef.current = connection;
    let markProgress: (() => void) | undefined;
    const { file } = connection.grantFile({ ...props.file, onRead: () => markProgress?.() });
    const labels = { pageFailed: t('pageFailed'), internalLink: t('internalLink') };
    const parameters = { ...props.getInitialState(), file, password: props.password, appearance };
    connection.callMethod('openDocument', { ...parameters, labels }).catch((error: unknown) => {
      const code = getEngineErrorCode(error);
      if (code !== 'terminated') latestProps.current.onError(code);
    });
    void sendCommand('setHighlights', highlights);
    return monitorLiveness({
      // Repairing a large file takes long, but keeps reading it.
      sendProbe: () =>
        Promise.race([
          connection.callMethod('checkLiveness', {}),
          new Promise<void>((resolve) => (markProgress = resolve)),
        ]),
      isSuspended: () => AppState.currentState === 'background',
      onHang() {
        latestProps.current.onCrash();
        restart();
      },
    });
  }

  return (
    <EngineHost
      contract={pdfContract}
      accessibilityLabel={t('pages')}
      onConnect={openDocument}
      onProcessTerminated={props.onCrash}
      events={{
        viewportChanged: props.onViewportChange,
        zoomChanged: props.onZoomChange,
        tapped: () => props.onTap(),
        endReached: () => props.onEndReached(),
        selectionChanged: props.onSelectionChange,
        highlightPressed: props.onHighlightPress,
        externalLinkPressed: props.onExternalLink,
        matchesFound({ searchId, matches }) {
          if (searchId === searchRef.current.id) searchRef.current.onMatches?.(matches);
        },
      }}
    />
  );
}
