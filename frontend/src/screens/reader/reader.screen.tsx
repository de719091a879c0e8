import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuerySnapshot } from '../../shared/context/query-snapshot.hooks';
import { getItem } from '../../shared/database/queries/item.queries';
import { getReadingPosition } from '../../shared/database/queries/progress.queries';
import type { Item } from '../../shared/domain/item';
import { getResumePosition } from '../../shared/domain/resume-position';
import { ItemFileGate } from '../../shared/widgets/item-file-gate/item-file-gate.component';
import { ReaderErrorView } from './components/reader-error-view.component';
import { ReaderShell } from './components/reader-shell.component';

interface ReaderParameters {
  itemId: string;
  /** Opens a passage instead of the reading position. */
  locator?: string;
}

function PositionLoader({
  item,
  locator,
  onClose,
}: {
  item: Item;
  locator?: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const snapshot = useQuerySnapshot(getReadingPosition, item.id);
  if (snapshot.state === 'loading') return null;
  if (snapshot.state === 'failed')
    return (
      <ReaderErrorView
        message={t('loadFailedMessage')}
        onRetry={snapshot.retry}
        onClose={onClose}
      />
    );
  return (
    <ReaderShell
      item={item}
      storedPosition={getResumePosition(item, snapshot.value)}
      passageLocator={locator}
      onClose={onClose}
    />
  );
}

function ItemLoader({ itemId, locator }: ReaderParameters): ReactElement | null {
  const { t } = useTranslation(['common', 'reader']);
  const navigation = useNavigation();
  const closeReader = useCallback(() => navigation.goBack(), [navigation]);
  const snapshot = useQuerySnapshot(getItem, itemId);
  if (snapshot.state === 'loading') return null;
  if (snapshot.state === 'failed')
    return (
      <ReaderErrorView
        message={t('loadFailedMessage')}
        onRetry={snapshot.retry}
        onClose={closeReader}
      />
    );
  if (!snapshot.value)
    return <ReaderErrorView message={t('reader:missingTitle')} onClose={closeReader} />;
  return (
    <ItemFileGate item={snapshot.value} onClose={closeReader}>
      <PositionLoader item={snapshot.value} locator={locator} onClose={closeReader} />
    </ItemFileGate>
  );
}

export function ReaderScreen({
  route,
}: StaticScreenProps<{ itemId: string; locator?: string }>): ReactElement {
  const { itemId, locator } = route.params;
  return <ItemLoader key={`${itemId}/${locator}`} itemId={itemId} locator={locator} />;
}
