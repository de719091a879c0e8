import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuerySnapshot } from '../../shared/context/query-snapshot.hooks';
import {
  getReaderStart,
  type ReaderStart,
} from '../../shared/database/queries/reader-start.queries';
import { ItemFileGate } from '../../shared/widgets/item-file-gate/item-file-gate.component';
import { ReaderErrorView } from './components/reader-error-view.component';
import { ReaderShell } from './components/reader-shell.component';
import { useProgressChangeCheck } from './hooks/progress-change.hooks';

interface LoaderProps {
  itemId: string;
  onClose: () => void;
  renderStart: (start: ReaderStart) => ReactElement;
}

function StartLoader({ itemId, onClose, renderStart }: LoaderProps): ReactElement | null {
  const { t } = useTranslation(['common', 'reader']);
  const snapshot = useQuerySnapshot(getReaderStart, itemId);
  if (snapshot.state === 'loading') return null;
  if (snapshot.state === 'failed')
    return (
      <ReaderErrorView
        message={t('loadFailedMessage')}
        onRetry={snapshot.retry}
        onClose={onClose}
      />
    );
  return snapshot.value ? (
    renderStart(snapshot.value)
  ) : (
    <ReaderErrorView message={t('reader:missingTitle')} onClose={onClose} />
  );
}

/** Queries again only when a sync changed the progress after `start` was read. */
function StartRefresher({
  start,
  hasProgressChanged,
  ...loaderProps
}: LoaderProps & { start: ReaderStart; hasProgressChanged: () => boolean }): ReactElement {
  const [isStale] = useState(hasProgressChanged);
  return isStale ? <StartLoader {...loaderProps} /> : loaderProps.renderStart(start);
}

function ItemReader({ itemId, locator }: { itemId: string; locator?: string }): ReactElement {
  const navigation = useNavigation();
  const onClose = useCallback(() => navigation.goBack(), [navigation]);
  const hasProgressChanged = useProgressChangeCheck();
  const renderShell = (start: ReaderStart): ReactElement => (
    <ReaderShell {...start} passageLocator={locator} onClose={onClose} />
  );
  return (
    <StartLoader
      itemId={itemId}
      onClose={onClose}
      renderStart={(start) => (
        <ItemFileGate item={start.item} onClose={onClose}>
          <StartRefresher
            itemId={itemId}
            start={start}
            hasProgressChanged={hasProgressChanged}
            onClose={onClose}
            renderStart={renderShell}
          />
        </ItemFileGate>
      )}
    />
  );
}

/** With `locator`, it opens a passage instead of the reading position. */
export function ReaderScreen({
  route,
}: StaticScreenProps<{ itemId: string; locator?: string }>): ReactElement {
  const { itemId, locator } = route.params;
  return <ItemReader key={`${itemId}/${locator}`} itemId={itemId} locator={locator} />;
}
