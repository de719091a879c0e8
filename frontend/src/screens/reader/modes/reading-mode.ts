import type {
  ContentsEntry,
  LocationChange,
  SearchMatch,
  TextSelection,
  ViewRect,
} from '@endleaf/contracts/engine/reader';
import type { Annotation } from '@endleaf/contracts/reading';
import type { ComponentType, Ref } from 'react';
import type { Item } from '../../../shared/domain/item';
import type { PageColors } from '../../../shared/theme/palettes';

export type JumpTarget = { locator: string } | { percent: number } | { pageIndex: number };

/** The commands that the shell sends to the active mode. */
export interface ReadingModeController {
  /** Reports the new location with the cause `jump`. Accepts every locator that the mode emits. */
  goTo(target: JumpTarget): void;
  /** Moves one step in reading order. Serves assistive technology. */
  turnPage(direction: 'forward' | 'backward'): void;
  clearSelection?(): void;
  /** Performs the `extension` that the reported selection offers. */
  extendSelection?(): void;
  /** Delivers matches as it finds them and marks them on the page until `signal` aborts. */
  searchText?(options: {
    query: string;
    signal: AbortSignal;
    onMatches: (matches: SearchMatch[]) => void;
  }): Promise<void>;
}

/** What a mode knows once its file is open. It selects the controls that the shell offers. */
export interface OpenedDocument {
  contents: ContentsEntry[];
  isRightToLeft: boolean;
  isSearchable: boolean;
  /** Present for formats with fixed pages. It enables the page jump and the thumbnail grid. */
  pages?: {
    count: number;
    /** Printed page labels by page index, where the file defines them. */
    labels?: string[];
    /** Resolves to a loadable image URI. */
    loadThumbnail(options: { pageIndex: number; signal: AbortSignal }): Promise<string>;
  };
}

/** Every callback keeps its identity while the reader is open. */
export interface ReadingModeProps {
  ref: Ref<ReadingModeController>;
  /** A snapshot from when the reader opened. */
  item: Item;
  /** Returns where to open, or reopen after an engine restart. Null means the start. */
  getCurrentLocator: () => string | null;
  annotations: readonly Annotation[];
  /** The mode reports the ones on screen in `ReaderLocation.visibleBookmarkLocators`. */
  bookmarkLocators: readonly string[];
  /** May be called again, for example when the reading direction changes. */
  onOpen: (document: OpenedDocument) => void;
  onLocationChange: (change: LocationChange) => void;
  /** A tap that neither turns the page nor hits a link or annotation. */
  onToggleBars: () => void;
  /** The user tried to move past the end. */
  onEndReached: () => void;
  onSelectionChange: (selection: TextSelection | null) => void;
  onAnnotationPress: (press: { annotationId: string; rect: ViewRect }) => void;
  /** The shell asks before it opens the URL. */
  onExternalLink: (url: string) => void;
  /** The file cannot be shown. `message` is for the user. */
  onError: (message: string) => void;
  /** Leaves the reader, for example when the user cancels a password prompt. */
  onClose: () => void;
}

/** One way to read an item. The shell provides the bars, sheets, annotations and position saving. */
export interface ReadingMode {
  /** Fills the screen, edge to edge, and applies the safe-area insets itself. */
  View: ComponentType<ReadingModeProps>;
  /** The content of the appearance sheet. */
  SettingsPanel: ComponentType<{ item: Item }>;
  /** Returns the colours for the area behind the page and for the status line. */
  usePageColors(item: Item): PageColors;
}

/** The height that the shell's status line occupies above the bottom safe-area inset. */
export const STATUS_LINE_HEIGHT = 24;
