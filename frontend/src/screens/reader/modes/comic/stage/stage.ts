import type { Rect } from '@endleaf/contracts/geometry';
import type { SkImage } from '@shopify/react-native-skia';
import { makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';
import type { TurnDirection } from '../adapters/view-adapter';
import type { Camera, CameraLimits } from './camera';

export const CAMERA_ANIMATION_MS = 280;
const FRAME_DURATION_MS = 1000 / 60;

/** Null where no step is possible yet. */
export type StepCameras = Record<TurnDirection, Camera | null>;

/** What gestures may do. */
export interface GestureRules {
  limits: CameraLimits;
  /** False when the pages scroll vertically instead of turning. */
  isPaged: boolean;
  hasTapZones: boolean;
  isRightToLeft: boolean;
  /** The camera after each input, so that its animation need not wait for the JavaScript thread. */
  swipeCameras: StepCameras;
  tapCameras: StepCameras;
}

export interface StageTile {
  image: SkImage;
  rect: Rect;
}

/** The state that the UI thread draws and changes. */
export interface Stage extends Record<keyof Camera, SharedValue<number>> {
  /** The end of the running camera animation. */
  targetCamera: SharedValue<Camera | null>;
  /** The number of the last camera command. It identifies a report that predates a command. */
  commandNumber: SharedValue<number>;
  rules: SharedValue<GestureRules | null>;
  tiles: SharedValue<StageTile[]>;
  /** The x, y, width and height of the area that is not dimmed, in layout coordinates. */
  focusArea: SharedValue<number[]>;
  /** 0 to 1. */
  dimming: SharedValue<number>;
}

export function createStage(): Stage {
  return {
    x: makeMutable(0),
    y: makeMutable(0),
    scale: makeMutable(1),
    targetCamera: makeMutable<Camera | null>(null),
    commandNumber: makeMutable(0),
    rules: makeMutable<GestureRules | null>(null),
    tiles: makeMutable<StageTile[]>([]),
    focusArea: makeMutable([0, 0, 0, 0]),
    dimming: makeMutable(0),
  };
}

export function getCamera(stage: Pick<Stage, keyof Camera>): Camera {
  'worklet';
  return { x: stage.x.get(), y: stage.y.get(), scale: stage.scale.get() };
}

/** Also cancels any camera animation. */
export function setCamera(stage: Stage, camera: Camera): void {
  'worklet';
  stage.targetCamera.set(null);
  stage.x.set(camera.x);
  stage.y.set(camera.y);
  stage.scale.set(camera.scale);
}

/** A cubic ease-out that starts one frame in, so that the first frame after an input has moved. */
function easeProgress(progress: number): number {
  'worklet';
  const remaining = Math.min(1, 1 - progress) * (1 - FRAME_DURATION_MS / CAMERA_ANIMATION_MS);
  return 1 - remaining ** 3;
}

/** With the system's reduced motion setting, `withTiming` jumps to the end. */
function animateTo<Value extends number | number[]>(
  value: Value,
  onEnd?: (isFinished?: boolean) => void,
): Value {
  'worklet';
  return withTiming(value, { duration: CAMERA_ANIMATION_MS, easing: easeProgress }, onEnd);
}

export function animateCamera(stage: Stage, camera: Camera): void {
  'worklet';
  const { targetCamera } = stage;
  const runningTarget = targetCamera.get();
  if (
    runningTarget &&
    runningTarget.x === camera.x &&
    runningTarget.y === camera.y &&
    runningTarget.scale === camera.scale
  )
    return;
  // The three values must share one start time, or the view swings off its straight path.
  setCamera(stage, getCamera(stage));
  targetCamera.set(camera);
  const handleEnd = (isFinished?: boolean): void => {
    'worklet';
    const current = getCamera(stage);
    // A value that is already at its target reports its end at once.
    if (
      isFinished &&
      current.x === camera.x &&
      current.y === camera.y &&
      current.scale === camera.scale
    )
      targetCamera.set(null);
  };
  stage.x.set(animateTo(camera.x, handleEnd));
  stage.y.set(animateTo(camera.y, handleEnd));
  stage.scale.set(animateTo(camera.scale, handleEnd));
}

export interface CameraCommand {
  commandNumber: number;
  camera: Camera;
  isAnimated: boolean;
  /** Null removes the dimming. */
  focusRect: Rect | null;
}

/** Applies rules and tiles together with the camera that belongs to them, within one frame. */
export function updateStage(
  stage: Stage,
  rules: GestureRules | null,
  tiles: StageTile[],
  command: CameraCommand | null,
): void {
  'worklet';
  stage.rules.set(rules);
  stage.tiles.set(tiles);
  if (!command) return;
  const { camera, focusRect, isAnimated } = command;
  stage.commandNumber.set(command.commandNumber);
  if (isAnimated) animateCamera(stage, camera);
  else setCamera(stage, camera);
  if (focusRect) {
    const area = [focusRect.x, focusRect.y, focusRect.width, focusRect.height];
    stage.focusArea.set(isAnimated && stage.dimming.get() > 0 ? animateTo(area) : area);
  }
  const dimming = focusRect ? 1 : 0;
  stage.dimming.set(isAnimated ? animateTo(dimming) : dimming);
}
