import type { LocationChange } from '@endleaf/contracts/engine/reader';
import type { Point } from '@endleaf/contracts/geometry';
import { guidedAdapter } from './adapters/guided.adapter';
import { pageAdapter } from './adapters/page.adapter';
import { stripAdapter } from './adapters/strip.adapter';
import type {
  Layout,
  LayoutContext,
  TurnDirection,
  ViewAdapter,
  ViewProgress,
  ViewState,
} from './adapters/view-adapter';
import type { ComicPosition } from './comic-locator';
import { areCamerasEqual, type Camera, clampCamera, isZoomedIn, zoomCamera } from './stage/camera';
import type { GestureRules, StepCameras } from './stage/stage';

const VIEW_ADAPTERS: Record<LayoutContext['viewMode'], ViewAdapter> = {
  page: pageAdapter,
  guided: guidedAdapter,
  strip: stripAdapter,
};

const DOUBLE_TAP_ZOOM = 2.5;
/** The fraction of the viewport that one step scrolls. The rest stays in view. */
const SCROLL_STEP = 0.8;

export interface ViewChange {
  cause: LocationChange['cause'];
  /** How the camera reaches its new value. `none` when a gesture has already moved it. */
  motion: 'none' | 'instant' | 'animated';
}

interface StepInput {
  isSwipe: boolean;
}

interface NavigatorListeners {
  onChange: (change: ViewChange) => void;
  onEndReached: () => void;
}

/** Holds the position and the camera, and moves them with the adapter of the active mode. */
export class ComicNavigator {
  private readonly listeners: NavigatorListeners;
  private context: LayoutContext;
  private state: ViewState;
  /** Null while the camera is at the layout's initial camera, which moves as pages load. */
  private movedCamera: Camera | null = null;
  /** A step that waits for panel detection. */
  private pendingDirection: TurnDirection | null = null;

  constructor(position: ComicPosition, context: LayoutContext, listeners: NavigatorListeners) {
    this.listeners = listeners;
    this.context = context;
    this.state = { ...position, origin: 0, isOverview: false };
  }

  private get adapter(): ViewAdapter {
    return VIEW_ADAPTERS[this.context.viewMode];
  }

  getLayout(): Layout {
    return this.adapter.computeLayout(this.state, this.context);
  }

  getCamera(): Camera {
    const { initialCamera, limits } = this.getLayout();
    return this.movedCamera ? clampCamera(this.movedCamera, limits) : initialCamera;
  }

  getProgress(): ViewProgress {
    return this.adapter.describeProgress(this.state, this.getCamera(), this.context);
  }

  getGestureRules(): GestureRules {
    const { adapter, state, context } = this;
    const getStepCameras = (input: StepInput): StepCameras => ({
      forward: this.getStepCamera('forward', input),
      backward: this.getStepCamera('backward', input),
    });
    return {
      limits: this.getLayout().limits,
      isPaged: adapter.isPaged,
      hasTapZones: adapter.isPaged && !state.isOverview,
      isRightToLeft: context.isRightToLeft,
      swipeCameras: getStepCameras({ isSwipe: true }),
      tapCameras: getStepCameras({ isSwipe: false }),
    };
  }

  /** Applies new settings or a new viewport, and keeps the position. */
  setContext(context: LayoutContext): void {
    const { state } = this;
    // Without a gesture the state is exact, also where the camera cannot reach it. A fraction of 1
    // only means that the page was entered backwards.
    const position = this.movedCamera
      ? this.getProgress().position
      : { ...state, scrollFraction: state.scrollFraction % 1 };
    this.context = context;
    this.enterState(
      { ...position, origin: 0, isOverview: false },
      { cause: 'layout', motion: 'instant' },
    );
  }

  goTo(position: ComicPosition): void {
    this.enterState(
      { ...position, origin: 0, isOverview: false },
      { cause: 'jump', motion: 'instant' },
    );
  }

  /** Scrolls to the unseen part of the page if there is one, and otherwise moves to the next view. */
  moveOneStep(direction: TurnDirection, input: StepInput = { isSwipe: false }): void {
    const scrolledCamera = this.getScrolledCamera(direction, input);
    if (scrolledCamera)
      return this.moveCamera(scrolledCamera, { cause: 'turn', motion: 'animated' });
    const state = this.adapter.getAdjacentState(this.state, direction, this.context);
    this.pendingDirection = state === 'pending' ? direction : null;
    if (state === 'pending') return;
    if (state) this.enterState(state, { cause: 'turn', motion: 'animated' });
    else if (direction === 'forward') this.listeners.onEndReached();
  }

  /** Call when panels have been detected. */
  resumePendingStep(): void {
    if (this.pendingDirection) this.moveOneStep(this.pendingDirection);
  }

  handleDoubleTap(point: Point): void {
    const camera = this.getCamera();
    const layoutPoint = {
      x: (point.x - camera.x) / camera.scale,
      y: (point.y - camera.y) / camera.scale,
    };
    const state = this.adapter.getDoubleTapState?.(this.state, layoutPoint, this.context);
    if (state) {
      return this.enterState(state, {
        cause: state.panelIndex === this.state.panelIndex ? 'layout' : 'turn',
        motion: 'animated',
      });
    }
    const { limits } = this.getLayout();
    const scale = limits.minScale * (isZoomedIn(camera, limits) ? 1 : DOUBLE_TAP_ZOOM);
    this.moveCamera(zoomCamera(camera, scale, point, limits), {
      cause: 'layout',
      motion: 'animated',
    });
  }

  handleCameraMove(camera: Camera): void {
    if (!areCamerasEqual(camera, this.getCamera()))
      this.moveCamera(camera, { cause: 'scroll', motion: 'none' });
  }

  private getStepCamera(direction: TurnDirection, input: StepInput): Camera | null {
    const scrolledCamera = this.getScrolledCamera(direction, input);
    const state = this.adapter.getAdjacentState(this.state, direction, this.context);
    if (scrolledCamera || !state || state === 'pending') return scrolledCamera;
    return this.adapter.computeLayout(state, this.context).initialCamera;
  }

  private getScrolledCamera(direction: TurnDirection, { isSwipe }: StepInput): Camera | null {
    const camera = this.getCamera();
    const { limits } = this.getLayout();
    // A swipe turns the page, except in guided mode, which never skips artwork.
    if (isSwipe && this.context.viewMode !== 'guided') return null;
    if (this.adapter.isPaged && isZoomedIn(camera, limits)) return null;
    const distance = limits.viewport.height * SCROLL_STEP * (direction === 'forward' ? -1 : 1);
    const scrolledCamera = clampCamera({ ...camera, y: camera.y + distance }, limits);
    return areCamerasEqual(scrolledCamera, camera) ? null : scrolledCamera;
  }

  private enterState(state: ViewState, change: ViewChange): void {
    this.state = state;
    this.movedCamera = null;
    this.pendingDirection = null;
    this.listeners.onChange(change);
  }

  private moveCamera(camera: Camera, change: ViewChange): void {
    this.movedCamera = camera;
    this.state = this.adapter.followCamera?.(this.state, camera, this.context) ?? this.state;
    this.listeners.onChange(change);
  }
}
