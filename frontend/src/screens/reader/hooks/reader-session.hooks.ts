import type { ReadingPosition } from '@endleaf/contracts/reading';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { markItemOpened } from '../../../shared/database/repositories/item.repository';
import type { Item } from '../../../shared/domain/item';
import type {
  OpenedDocument,
  ReadingModeController,
  ReadingModeProps,
} from '../modes/reading-mode';
import { describeSection } from '../reader.labels';
import { type AnnotationEditing, useAnnotationEditing } from './annotation-editing.hooks';
import { type BookmarkControls, useBookmarks } from './bookmarks.hooks';
import { type PositionTracker, useReadingPosition } from './reading-position.hooks';
import { useStableCallbacks } from './stable-callbacks.hooks';

export type ReaderSheetName = 'navigation' | 'search' | 'pages' | 'appearance' | 'end';

export interface ReaderSessionOptions {
  item: Item;
  storedPosition: ReadingPosition | null;
  passageLocator: string | undefined;
  onClose: () => void;
}

/** The state that the shell's bars and sheets share with the active reading mode. */
export interface ReaderSession {
  item: Item;
  modeProps: ReadingModeProps;
  commands: Required<ReadingModeController>;
  openedDocument: OpenedDocument | null;
  position: PositionTracker;
  editing: AnnotationEditing;
  bookmarks: BookmarkControls;
  areBarsVisible: boolean;
  activeSheet: ReaderSheetName | null;
  setActiveSheet: (name: ReaderSheetName | null) => void;
  /** Jumps to a target that the user chose in a sheet, and uncovers the page. */
  goToFromSheet: ReadingModeController['goTo'];
  externalUrl: string | null;
  dismissExternalUrl: () => void;
  errorMessage: string | null;
  retryOpening: () => void;
  startListening: () => Promise<void>;
}

type ModeCallbacks = Omit<ReadingModeProps, 'ref' | 'item' | 'annotations' | 'bookmarkLocators'>;

export function useReaderSession({
  item,
  storedPosition,
  passageLocator,
  onClose,
}: ReaderSessionOptions): ReaderSession {
  const itemId = item.id;
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const controllerRef = useRef<ReadingModeController>(null);
  const [openedDocument, setOpenedDocument] = useState<OpenedDocument | null>(null);
  const [areBarsVisible, setAreBarsVisible] = useState(false);
  const [activeSheet, setActiveSheet] = useState<ReaderSheetName | null>(null);
  const [externalUrl, setExternalUrl] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const commands = useStableCallbacks<Required<ReadingModeController>>({
    goTo: (target) => controllerRef.current?.goTo(target),
    turnPage: (direction) => controllerRef.current?.turnPage(direction),
    clearSelection: () => controllerRef.current?.clearSelection?.(),
    extendSelection: () => controllerRef.current?.extendSelection?.(),
    searchText: async (options) => controllerRef.current?.searchText?.(options),
  });
  const position = useReadingPosition({
    itemId,
    storedPosition,
    passageLocator,
    goTo: commands.goTo,
  });
  const { location } = position;
  const editing = useAnnotationEditing({
    itemId,
    clearSelection: commands.clearSelection,
    extendSelection: commands.extendSelection,
  });
  const bookmarks = useBookmarks({
    itemId,
    location,
    sectionLabel: location ? describeSection(location, openedDocument) : '',
  });

  const callbacks = useStableCallbacks<ModeCallbacks>({
    getCurrentLocator: position.getCurrentLocator,
    onOpen: setOpenedDocument,
    onLocationChange(change) {
      position.recordLocationChange(change);
      // Extending a selection can scroll the page, so scrolling closes only an annotation's menu.
      if (change.cause !== 'layout' && (change.cause !== 'scroll' || editing.menuTarget?.isStored))
        editing.closeMenu();
    },
    onToggleBars: () =>
      editing.menuTarget ? editing.closeMenu() : setAreBarsVisible((areVisible) => !areVisible),
    onEndReached() {
      position.markFinished();
      setActiveSheet('end');
    },
    onSelectionChange: editing.setSelection,
    onAnnotationPress: editing.openAnnotationMenu,
    onExternalLink: setExternalUrl,
    onError: setErrorMessage,
    onClose,
  });

  const hasShownPage = location !== null;
  useEffect(() => {
    if (hasShownPage) void writeDatabase((context) => markItemOpened(context, { itemId }));
  }, [hasShownPage, itemId, writeDatabase]);

  return {
    item,
    modeProps: {
      ...callbacks,
      ref: controllerRef,
      item,
      annotations: editing.annotations,
      bookmarkLocators: bookmarks.bookmarkLocators,
    },
    commands,
    openedDocument,
    position,
    editing,
    bookmarks,
    areBarsVisible: areBarsVisible && activeSheet === null && editing.menuTarget === null,
    activeSheet,
    setActiveSheet(name) {
      setAreBarsVisible(false);
      setActiveSheet(name);
    },
    goToFromSheet(target) {
      setActiveSheet(null);
      commands.goTo(target);
    },
    externalUrl,
    dismissExternalUrl: () => setExternalUrl(null),
    errorMessage,
    retryOpening: () => setErrorMessage(null),
    async startListening() {
      await position.flushPosition();
      navigation.navigate('Listen', { itemId, locator: position.getCurrentLocator() ?? undefined });
    },
  };
}
