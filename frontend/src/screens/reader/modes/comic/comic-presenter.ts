import type { Rect, Size } from '@endleaf/contracts/geometry';
import { scheduleOnUI } from 'react-native-worklets';
import type { AppServices } from '../../../../shared/services/app-services';
import type { ComicSession } from '../../../../shared/services/comic/comic-session';
import type { ComicSettings } from '../../../../shared/services/comic/comic.preferences';
import { listNearbyPages, PageWindow } from '../../../../shared/services/comic/page-window';
import type { ReadingModeProps } from '../reading-mode';
import type { LayoutContext, ViewProgress } from './adapters/view-adapter';
import { createLocation, describeView } from './comic-location';
import { parseLocator } from './comic-locator';
import { ComicNavigator, type ViewChange } from './comic-navigator';
import { type PagePlaceholder, SceneBuilder } from './images/scene-builder';
import { areCamerasEqual, type Camera } from './stage/camera';
import { type CameraCommand, type Stage, type StageTile, updateStage } from './stage/stage';

const DETECTION_RANGE = { aheadCount: 3, behindCount: 1 };
/** A scroll changes the location on every frame, and each report renders the shell. */
const SCROLL_REPORT_INTERVAL_MS = 150;

export interface ViewOptions extends ComicSettings {
  viewport: Size;
}

/** The part of the view that React renders over the canvas. */
export interface ViewStatus {
  label: string;
  isLoading: boolean;
  placeholders: PagePlaceholder[];
}

interface PresenterOptions {
  services: AppServices;
  session: ComicSession;
  stage: Stage;
  getModeProps: () => ReadingModeProps;
  onStatusChange: (status: ViewStatus) => void;
}

/** Carries each change of the navigator or the loaded pages to the stage, React and the shell. */
export class ComicPresenter {
  readonly navigator: ComicNavigator;
  private readonly options: PresenterOptions;
  private readonly sceneBuilder: SceneBuilder;
  private viewOptions: ViewOptions;
  private regions: PageWindow<Rect[]>;
  private commandNumber = 0;
  private stageCamera: Camera | null = null;
  private stageTiles: StageTile[] = [];
  private readonly publishedValues = new Map<string, string>();
  private scrollReportTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: PresenterOptions, viewOptions: ViewOptions) {
    const { services, session, getModeProps } = options;
    this.options = options;
    this.viewOptions = viewOptions;
    this.regions = this.createRegionWindow(viewOptions);
    this.sceneBuilder = new SceneBuilder({ services, session, onChange: () => this.refreshView() });
    this.navigator = new ComicNavigator(
      parseLocator(getModeProps().getCurrentLocator() ?? '', session.pageCount),
      this.createContext(),
      {
        onChange: (change) => this.presentChange(change),
        onEndReached: () => getModeProps().onEndReached(),
      },
    );
    this.presentChange({ cause: 'layout', motion: 'instant' });
  }

  setViewOptions(viewOptions: ViewOptions): void {
    if (viewOptions === this.viewOptions) return;
    const previousRegions = this.regions;
    if (viewOptions.isRightToLeft !== this.viewOptions.isRightToLeft)
      this.regions = this.createRegionWindow(viewOptions);
    this.viewOptions = viewOptions;
    this.navigator.setContext(this.createContext());
    if (previousRegions !== this.regions) previousRegions.setPages([]);
  }

  handleCameraMove(camera: Camera, commandNumber: number): void {
    if (commandNumber === this.commandNumber) this.navigator.handleCameraMove(camera);
  }

  /** Call when a page, its panels or the bookmarks have changed. */
  refreshView(): void {
    const { focusRect } = this.navigator.getLayout();
    const isCameraCurrent =
      this.stageCamera !== null && areCamerasEqual(this.stageCamera, this.navigator.getCamera());
    const motion = this.recordValue('focusRect', focusRect)
      ? 'animated'
      : isCameraCurrent
        ? 'none'
        : 'instant';
    this.presentChange({ cause: 'layout', motion });
  }

  dispose(): void {
    clearTimeout(this.scrollReportTimer);
    scheduleOnUI(updateStage, this.options.stage, null, [], null);
    this.sceneBuilder.dispose();
    this.regions.setPages([]);
  }

  private createRegionWindow({ isRightToLeft }: ViewOptions): PageWindow<Rect[]> {
    return new PageWindow({
      // A page whose detection fails is shown whole.
      loadValue: (request) =>
        this.options.session.loadRegions({ ...request, isRightToLeft }).catch(() => []),
      onLoad: () => {
        this.refreshView();
        this.navigator.resumePendingStep();
      },
    });
  }

  private createContext(): LayoutContext {
    const { pageCount, getPageSize } = this.options.session;
    const { regions } = this;
    return {
      ...this.viewOptions,
      pageCount,
      getPageSize,
      getRegions: (pageIndex) => regions.getValue(pageIndex),
    };
  }

  /** Returns whether `value` differs from the one last recorded under `name`. */
  private recordValue(name: string, value: unknown): boolean {
    const text = JSON.stringify(value);
    const hasChanged = this.publishedValues.get(name) !== text;
    this.publishedValues.set(name, text);
    return hasChanged;
  }

  private presentChange({ cause, motion }: ViewChange): void {
    const layout = this.navigator.getLayout();
    const camera = this.navigator.getCamera();
    const progress = this.navigator.getProgress();
    const scene = this.sceneBuilder.buildScene(layout, camera);
    const { focusRect } = layout;
    this.stageCamera = camera;
    this.recordValue('focusRect', focusRect);
    this.publishStage(
      scene.tiles,
      motion === 'none'
        ? null
        : {
            commandNumber: ++this.commandNumber,
            camera,
            focusRect,
            isAnimated: motion === 'animated',
          },
    );
    this.sceneBuilder.commitScene(scene, layout);
    const isLoading = scene.loadingIndices.length > 0;
    this.detectNearbyPanels(progress, isLoading);

    const status = { label: describeView(progress), isLoading, placeholders: scene.placeholders };
    if (this.recordValue('status', status)) this.options.onStatusChange(status);
    if (cause === 'scroll')
      this.scrollReportTimer ??= setTimeout(
        () => this.reportLocation('scroll'),
        SCROLL_REPORT_INTERVAL_MS,
      );
    // A scheduled scroll report covers a layout change too, and must keep its cause to be saved.
    else if (cause !== 'layout' || this.scrollReportTimer === undefined) this.reportLocation(cause);
  }

  private publishStage(tiles: StageTile[], command: CameraCommand | null): void {
    const rules = this.navigator.getGestureRules();
    const hasNewGeometry = this.recordValue('stage', [rules, tiles.map(({ rect }) => rect)]);
    const hasNewImage = tiles.some(({ image }, index) => image !== this.stageTiles[index]?.image);
    this.stageTiles = tiles;
    if (command || hasNewGeometry || hasNewImage)
      scheduleOnUI(updateStage, this.options.stage, rules, tiles, command);
  }

  private detectNearbyPanels({ position: { pageIndex } }: ViewProgress, isLoading: boolean): void {
    const { pageCount } = this.options.session;
    const pageIndices =
      this.viewOptions.viewMode === 'guided'
        ? listNearbyPages({ pageIndex, pageCount, ...DETECTION_RANGE })
        : [];
    this.regions.setPages(pageIndices, isLoading ? pageIndices.slice(0, 1) : pageIndices);
  }

  private reportLocation(cause: ViewChange['cause']): void {
    clearTimeout(this.scrollReportTimer);
    this.scrollReportTimer = undefined;
    const { bookmarkLocators, onLocationChange } = this.options.getModeProps();
    const location = createLocation(this.navigator.getProgress(), {
      pageCount: this.options.session.pageCount,
      bookmarkLocators,
    });
    if (this.recordValue('location', location) || cause === 'jump')
      onLocationChange({ location, cause });
  }
}
