import type { BookAppearance, BookContract, BookMarks } from '@endleaf/contracts/engine/book';
import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '../../../../shared/context/services.context';
import { grantBookSource } from '../../../../shared/services/engine/book-source';
import {
  type CommandSender,
  createCommandSender,
} from '../../../../shared/services/engine/engine-command';
import type { EngineConnection } from '../../../../shared/services/engine/engine-connection';
import { monitorLiveness } from '../../../../shared/services/engine/liveness-monitor';
import type { EngineHostProps } from '../../../../shared/widgets/engine-host/engine-host.component';
import { createHighlightMark } from '../highlight-marks';
import type { ReadingModeProps } from '../reading-mode';
import { useBookAppearance } from './book-appearance.hooks';
import { readOpeningRanges } from './opening-ranges';

/** After this many crashes or hangs in a row, the reader stops restarting the engine. */
const MAX_FAILURE_COUNT = 3;

export interface BookConnection extends Pick<
  EngineHostProps<BookContract>,
  'onConnect' | 'onProcessTerminated'
> {
  /** Does nothing while no book is open. */
  sendCommand: CommandSender<BookContract>;
}

/** Opens the book whenever the engine starts, and keeps its appearance and marks current. */
export function useBookConnection({
  item,
  annotations,
  bookmarkLocators,
  ...shell
}: Omit<ReadingModeProps, 'ref'>): BookConnection {
  const { t } = useTranslation('book');
  const { crashReporter, fileStorage } = useServices().adapters;
  const [openingRanges] = useState(() => readOpeningRanges(fileStorage, item));
  const [isOpen, setIsOpen] = useState(false);
  const openedRef = useRef<{
    connection: EngineConnection<BookContract>;
    appearance: BookAppearance;
    marks: BookMarks;
  } | null>(null);
  const failureCountRef = useRef(0);
  const appearance = useBookAppearance(item.id);
  const marks = useMemo<BookMarks>(
    () => ({
      bookmarkLocators,
      highlights: annotations.map(createHighlightMark),
    }),
    [annotations, bookmarkLocators],
  );

  const sendCommand = useMemo(
    () => createCommandSender(() => openedRef.current?.connection, crashReporter),
    [crashReporter],
  );

  useEffect(() => {
    const opened = openedRef.current;
    if (!isOpen || !opened) return;
    if (opened.appearance !== appearance) void sendCommand('setAppearance', appearance);
    if (opened.marks !== marks) void sendCommand('setMarks', marks);
    Object.assign(opened, { appearance, marks });
  }, [appearance, isOpen, marks, sendCommand]);

  function countFailure(): void {
    failureCountRef.current += 1;
    if (failureCountRef.current >= MAX_FAILURE_COUNT) shell.onError(t('errors.unresponsive'));
  }

  async function openBook(connection: EngineConnection<BookContract>): Promise<void> {
    const locator = shell.getCurrentLocator();
    const { location, ...openedBook } = await connection.callMethod('openBook', {
      source: grantBookSource(connection, item),
      openingRanges: await openingRanges,
      locator,
      appearance,
      marks,
      labels: {
        section: t('section'),
        damagedSection: t('damagedSection'),
        imageViewer: t('imageViewer'),
        closeImage: t('closeImage'),
      },
    });
    openedRef.current = { connection, appearance, marks };
    setIsOpen(true);
    shell.onOpen({ ...openedBook, isSearchable: true });
    shell.onLocationChange({ location, cause: 'layout' });
    const currentLocator = shell.getCurrentLocator();
    if (currentLocator !== null && currentLocator !== locator)
      await sendCommand('goTo', { locator: currentLocator });
  }

  function reportOpenError(error: unknown): void {
    const code = getEngineErrorCode(error);
    if (code === 'terminated') return;
    if (code === 'internal') crashReporter.reportError(error);
    shell.onError(t(code === 'internal' ? 'errors.unreadable' : 'errors.damaged'));
  }

  return {
    sendCommand,
    onProcessTerminated: countFailure,
    onConnect(connection, restartEngine) {
      openBook(connection).catch(reportOpenError);
      const stopMonitoring = monitorLiveness({
        async sendProbe() {
          await connection.callMethod('checkLiveness', {});
          if (openedRef.current) failureCountRef.current = 0;
        },
        isSuspended: () => AppState.currentState === 'background',
        onHang() {
          countFailure();
          restartEngine();
        },
      });
      return () => {
        stopMonitoring();
        openedRef.current = null;
        setIsOpen(false);
      };
    },
  };
}
