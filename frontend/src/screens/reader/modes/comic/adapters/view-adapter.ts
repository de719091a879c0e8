import type { Point, Rect, Size } from '@endleaf/contracts/geometry';
import type { ComicSettings } from '../../../../../shared/services/comic/comic.preferences';
import type { ComicPosition } from '../comic-locator';
import type { Camera, CameraLimits } from '../stage/camera';

export type TurnDirection = 'forward' | 'backward';

export interface ViewState extends ComicPosition {
  /** The layout coordinate of the page along the reading axis. Other pages are laid out from it. */
  origin: number;
  /** Guided mode: the whole page is shown instead of the panel. */
  isOverview: boolean;
}

export interface LayoutContext extends ComicSettings {
  viewport: Size;
  pageCount: number;
  /** Undefined until the page has loaded. */
  getPageSize(pageIndex: number): Size | undefined;
  /** Fractions of the page, in reading order. Undefined until detection has finished. */
  getRegions(pageIndex: number): Rect[] | undefined;
}

export interface PageFrame {
  pageIndex: number;
  rect: Rect;
}

export interface Layout {
  /** The current pages and those that a gesture can reveal, in descending priority. */
  pages: PageFrame[];
  limits: CameraLimits;
  /** The camera before any gesture. */
  initialCamera: Camera;
  /** The area that is not dimmed, or null for no dimming. */
  focusRect: Rect | null;
}

export interface ViewProgress {
  position: ComicPosition;
  /** The pages being read, in reading order. */
  pageIndices: number[];
  /** The number of panels that the mode steps through on this page. */
  panelCount: number;
  /** The pages read, including the part that is on screen. */
  readPageCount: number;
  isAtEnd: boolean;
}

/** One way to arrange and step through pages. Every member is a pure function. */
export interface ViewAdapter {
  isPaged: boolean;
  computeLayout(state: ViewState, context: LayoutContext): Layout;
  describeProgress(state: ViewState, camera: Camera, context: LayoutContext): ViewProgress;
  /** Null at either end of the comic. `pending` until the panels that decide the step are known. */
  getAdjacentState(
    state: ViewState,
    direction: TurnDirection,
    context: LayoutContext,
  ): ViewState | 'pending' | null;
  /** Returns the state after the camera has moved within the layout. */
  followCamera?(state: ViewState, camera: Camera, context: LayoutContext): ViewState;
  /** `point` is in layout coordinates. Null leaves the double tap to zoom. */
  getDoubleTapState?(state: ViewState, point: Point, context: LayoutContext): ViewState | null;
}
