import type { EngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type {
  PdfAppearance,
  PdfMatch,
  PdfSelection,
  PdfStructure,
  PdfViewportChange,
} from '@endleaf/contracts/engine/pdf';
import type { HighlightMark, ViewRect } from '@endleaf/contracts/engine/reader';
import type { Ref } from 'react';

/** Only a view with access to the text has the optional commands. */
export interface PdfViewHandle {
  goTo(locator: string): void;
  turnPage(step: 1 | -1): void;
  readStructure?(): Promise<PdfStructure>;
  clearSelection?(): void;
  /** Marks the matches on the page until `signal` aborts. */
  searchText?(options: {
    query: string;
    signal: AbortSignal;
    onMatches: (matches: PdfMatch[]) => void;
  }): Promise<void>;
}

/** A view that fills its parent and shows one PDF. Rectangles are relative to the view. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  /** `path` is a `FileStorage` path. `file` and `password` are read only when the view loads. */
  file: { path: string; sizeBytes: number };
  password: string | undefined;
  /** Called each time the view loads the file. At zoom 1, a page fits the view. */
  getInitialState: () => { locator: string; zoom: number };
  appearance: PdfAppearance;
  highlights: HighlightMark[];
  /** The first call means that the file is open. */
  onViewportChange: (change: PdfViewportChange) => void;
  onZoomChange: (zoom: number) => void;
  onTap: () => void;
  onEndReached: () => void;
  onSelectionChange: (selection: PdfSelection | null) => void;
  onHighlightPress: (press: { annotationId: string; rect: ViewRect }) => void;
  onExternalLink: (url: string) => void;
  /** The view's process ended or hung. The view then loads the file again. */
  onCrash: () => void;
  onError: (code: EngineErrorCode) => void;
}
