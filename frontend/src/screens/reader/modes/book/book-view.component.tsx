import { bookContract, type Footnote } from '@endleaf/contracts/engine/book';
import type { SearchMatch } from '@endleaf/contracts/engine/reader';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EngineHost } from '../../../../shared/widgets/engine-host/engine-host.component';
import type { ReadingModeProps } from '../reading-mode';
import { useBookConnection } from './book-connection.hooks';
import { FootnoteSheet } from './footnote-sheet.component';

export function BookView({ ref, ...props }: ReadingModeProps): ReactElement {
  const { t } = useTranslation('book');
  const { sendCommand, onConnect, onProcessTerminated } = useBookConnection(props);
  const [footnote, setFootnote] = useState<Footnote | null>(null);
  const [isImageOpen, setIsImageOpen] = useState(false);
  const searchRef = useRef<{ searchId: number; onMatches?: (matches: SearchMatch[]) => void }>({
    searchId: 0,
  });

  usePreventRemove(isImageOpen, () => void sendCommand('closeImage', {}));

  useImperativeHandle(
    ref,
    () => ({
      goTo(target) {
        if (!('pageIndex' in target)) void sendCommand('goTo', target);
      },
      turnPage: (direction) =>
        void sendCommand('turnPage', { step: direction === 'forward' ? 1 : -1 }),
      clearSelection: () => void sendCommand('clearSelection', {}),
      extendSelection: () => void sendCommand('extendSelection', {}),
      searchText({ query, signal, onMatches }) {
        const searchId = searchRef.current.searchId + 1;
        searchRef.current = { searchId, onMatches };
        signal.addEventListener('abort', () => void sendCommand('endSearch', { searchId }));
        return sendCommand('searchText', { searchId, query });
      },
    }),
    [sendCommand],
  );

  return (
    <>
      <EngineHost
        contract={bookContract}
        accessibilityLabel={t('page')}
        onConnect={(connection, restartEngine) => {
          setIsImageOpen(false);
          return onConnect(connection, restartEngine);
        }}
        onProcessTerminated={onProcessTerminated}
        events={{
          locationChange: props.onLocationChange,
          toggleBars: props.onToggleBars,
          endReached: props.onEndReached,
          selectionChange: props.onSelectionChange,
          annotationPress: props.onAnnotationPress,
          externalLink: ({ url }) => props.onExternalLink(url),
          footnote: setFootnote,
          imageViewerChange: ({ isOpen }) => setIsImageOpen(isOpen),
          searchMatches({ searchId, matches }) {
            if (searchId === searchRef.current.searchId) searchRef.current.onMatches?.(matches);
          },
        }}
      />
      {footnote && (
        <FootnoteSheet
          paragraphs={footnote.paragraphs}
          onShowInBook={() => void sendCommand('goTo', { locator: footnote.locator })}
          onHidden={() => setFootnote(null)}
        />
      )}
    </>
  );
}
