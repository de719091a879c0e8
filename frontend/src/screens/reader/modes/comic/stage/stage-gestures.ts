import { clampValue, type Point } from '@endleaf/contracts/geometry';
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { makeMutable, ReduceMotion, type SharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { TurnDirection } from '../adapters/view-adapter';
import { clampCamera, computePanRanges, isZoomedIn, zoomCamera } from './camera';
import { animateCamera, type GestureRules, getCamera, setCamera, type Stage } from './stage';

const TAP_ZONE_FRACTION = 0.25;
const TAP_SLOP = 12;
const DOUBLE_TAP_DELAY_MS = 240;
/** Gesture Handler measures the second tap from the first. */
const DOUBLE_TAP_SLOP = 40;
const SWIPE_DISTANCE = 56;
/** A quick flick counts with the distance that it would cover in this time. */
const SWIPE_PROJECTION_SECONDS = 0.1;
const EDGE_RESISTANCE = 0.3;

/** Functions of the JavaScript thread. */
export interface GestureCallbacks {
  onSwipe: (direction: TurnDirection) => void;
  onEdgeTap: (direction: TurnDirection) => void;
  onCenterTap: () => void;
  onDoubleTap: (point: Point) => void;
}

/** The edges of the content that a drag may pull into view: those that were visible at its start. */
interface DragEdges {
  left: boolean;
  right: boolean;
  bottom: boolean;
}

const NO_EDGES: DragEdges = { left: false, right: false, bottom: false };

function getTurnDirection(side: 'left' | 'right', { isRightToLeft }: GestureRules): TurnDirection {
  'worklet';
  return (side === 'left') === isRightToLeft ? 'forward' : 'backward';
}

function findTapZone(stage: Stage, x: number): TurnDirection | null {
  'worklet';
  const rules = stage.rules.get();
  if (
    !rules ||
    !rules.hasTapZones ||
    isZoomedIn(stage.targetCamera.get() ?? getCamera(stage), rules.limits)
  )
    return null;
  const offset = x / rules.limits.viewport.width - 0.5;
  return Math.abs(offset) > 0.5 - TAP_ZONE_FRACTION
    ? getTurnDirection(offset < 0 ? 'left' : 'right', rules)
    : null;
}

function findSwipeDirection(
  distance: Point,
  edges: DragEdges,
  rules: GestureRules,
): TurnDirection | null {
  'worklet';
  if (edges.bottom && distance.y < -SWIPE_DISTANCE) return 'forward';
  const side = distance.x > 0 ? 'left' : 'right';
  return edges[side] && Math.abs(distance.x) > SWIPE_DISTANCE
    ? getTurnDirection(side, rules)
    : null;
}

/** A flick against the drag cancels the swipe, but never reverses it. */
function projectDistance(translation: number, velocity: number): number {
  'worklet';
  const distance = translation + velocity * SWIPE_PROJECTION_SECONDS;
  return distance * translation > 0 ? distance : 0;
}

function startDecay(value: SharedValue<number>, velocity: number, clamp: [number, number]): void {
  'worklet';
  // Momentum continues the user's own movement, so reduced motion leaves it on, as in a scroll view.
  if (clamp[0] < clamp[1])
    value.set(withDecay({ velocity, clamp, reduceMotion: ReduceMotion.Never }));
}

function finishCameraAnimation(stage: Stage): void {
  'worklet';
  setCamera(stage, stage.targetCamera.get() ?? getCamera(stage));
}

function createPanGesture(
  stage: Stage,
  dragEdges: SharedValue<DragEdges>,
  { onSwipe }: GestureCallbacks,
): PanGesture {
  const touchPoint = makeMutable<Point>({ x: 0, y: 0 });
  return Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y }) => {
      'worklet';
      touchPoint.set({ x, y });
      if (!stage.targetCamera.get()) setCamera(stage, getCamera(stage));
    })
    .onStart(({ x, y, numberOfPointers }) => {
      'worklet';
      const rules = stage.rules.get();
      finishCameraAnimation(stage);
      dragEdges.set(NO_EDGES);
      if (!rules || numberOfPointers > 1) return;
      const camera = getCamera(stage);
      const ranges = computePanRanges(rules.limits, camera.scale);
      const canTurn =
        rules.isPaged && Math.abs(x - touchPoint.get().x) > Math.abs(y - touchPoint.get().y);
      dragEdges.set({
        left: canTurn && camera.x > ranges.x[1] - 1,
        right: canTurn && camera.x < ranges.x[0] + 1,
        bottom: !rules.isPaged && camera.y < ranges.y[0] + 1,
      });
    })
    .onChange(({ changeX, changeY, translationX }) => {
      'worklet';
      const rules = stage.rules.get();
      if (!rules) return;
      finishCameraAnimation(stage);
      const { x, y, scale } = getCamera(stage);
      const ranges = computePanRanges(rules.limits, scale);
      const edges = dragEdges.get();
      const side = translationX > 0 ? 'left' : 'right';
      const isResisted = edges[side] && !rules.swipeCameras[getTurnDirection(side, rules)];
      setCamera(stage, {
        x: clampValue(
          x + changeX * (isResisted ? EDGE_RESISTANCE : 1),
          edges.right ? -Infinity : ranges.x[0],
          edges.left ? Infinity : ranges.x[1],
        ),
        y: clampValue(y + changeY, ranges.y[0], ranges.y[1]),
        scale,
      });
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isSuccessful) => {
      'worklet';
      const rules = stage.rules.get();
      if (!rules) return;
      const distance = {
        x: projectDistance(translationX, velocityX),
        y: projectDistance(translationY, velocityY),
      };
      const direction = isSuccessful ? findSwipeDirection(distance, dragEdges.get(), rules) : null;
      const camera = clampCamera(getCamera(stage), rules.limits);
      if (direction) {
        animateCamera(stage, rules.swipeCameras[direction] ?? camera);
        scheduleOnRN(onSwipe, direction);
      } else if (camera.x !== stage.x.get()) {
        animateCamera(stage, camera);
      } else {
        const ranges = computePanRanges(rules.limits, camera.scale);
        startDecay(stage.x, velocityX, ranges.x);
        startDecay(stage.y, velocityY, ranges.y);
      }
    });
}

function createPinchGesture(stage: Stage, dragEdges: SharedValue<DragEdges>): PinchGesture {
  return Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
    'worklet';
    const rules = stage.rules.get();
    // The focal point jumps to the remaining finger when one lifts.
    if (!rules || numberOfPointers < 2) return;
    finishCameraAnimation(stage);
    dragEdges.set(NO_EDGES);
    const camera = getCamera(stage);
    setCamera(
      stage,
      zoomCamera(camera, camera.scale * scaleChange, { x: focalX, y: focalY }, rules.limits),
    );
  });
}

/** A tap in an edge zone acts at once. Only a tap elsewhere waits for a possible second tap. */
function createTapGestures(
  stage: Stage,
  { onEdgeTap, onCenterTap, onDoubleTap }: GestureCallbacks,
): ComposedGesture {
  const tapZone = makeMutable<TurnDirection | null>(null);
  const edgeTap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onBegin(({ x }) => {
      'worklet';
      tapZone.set(findTapZone(stage, x));
    })
    .onEnd((_event, isSuccessful) => {
      'worklet';
      const direction = tapZone.get();
      if (!isSuccessful || !direction) return;
      const camera = stage.rules.get()?.tapCameras[direction];
      if (camera) animateCamera(stage, camera);
      scheduleOnRN(onEdgeTap, direction);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onEnd(({ x, y }, isSuccessful) => {
      'worklet';
      if (isSuccessful && !tapZone.get()) scheduleOnRN(onDoubleTap, { x, y });
    });
  const centerTap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd((_event, isSuccessful) => {
      'worklet';
      if (isSuccessful && !tapZone.get()) scheduleOnRN(onCenterTap);
    });
  return Gesture.Simultaneous(edgeTap, Gesture.Exclusive(doubleTap, centerTap));
}

export function createStageGesture(stage: Stage, callbacks: GestureCallbacks): ComposedGesture {
  const dragEdges = makeMutable(NO_EDGES);
  return Gesture.Race(
    Gesture.Simultaneous(
      createPanGesture(stage, dragEdges, callbacks),
      createPinchGesture(stage, dragEdges),
    ),
    createTapGestures(stage, callbacks),
  );
}
