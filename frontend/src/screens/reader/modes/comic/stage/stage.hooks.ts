import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import {
  makeMutable,
  type SharedValue,
  startMapper,
  stopMapper,
  useAnimatedReaction,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { type Camera, clampCamera } from './camera';
import { recordFrame } from './record-frame';
import { getCamera, setCamera, type Stage } from './stage';

interface FrameBuffer {
  current: SharedValue<SkPicture>;
  /** Outlives its frame by one, because the canvas may still be reading it on the other thread. */
  previous: SharedValue<SkPicture | null>;
}

/** A picture keeps its page images in memory, so it is disposed rather than left to the collector. */
function presentFrame({ current, previous }: FrameBuffer, stage: Stage | null): void {
  'worklet';
  previous.get()?.dispose();
  previous.set(current.get());
  current.set(recordFrame(stage));
}

function clearFrames(frames: FrameBuffer): void {
  'worklet';
  presentFrame(frames, null);
  frames.previous.get()?.dispose();
  frames.previous.set(null);
}

/** Returns a picture that the UI thread records again whenever the stage changes. */
export function useStagePicture(stage: Stage): SharedValue<SkPicture> {
  const [frames] = useState<FrameBuffer>(() => ({
    current: makeMutable(recordFrame(null)),
    previous: makeMutable<SkPicture | null>(null),
  }));
  useEffect(() => {
    const { x, y, scale, tiles, focusArea, dimming } = stage;
    // The declared output orders this mapper before the canvas's own. A reaction has no outputs, so
    // the canvas would draw each picture one frame late.
    const mapperId = startMapper(
      () => {
        'worklet';
        presentFrame(frames, stage);
      },
      [x, y, scale, tiles, focusArea, dimming],
      [frames.current as SharedValue<unknown>],
    );
    return () => {
      stopMapper(mapperId);
      scheduleOnUI(clearFrames, frames);
    };
  }, [frames, stage]);
  return frames.current;
}

/** Tells the JavaScript thread where gestures and momentum have moved the camera. */
export function useCameraReports(
  stage: Stage,
  onCameraMove: (camera: Camera, commandNumber: number) => void,
): void {
  const { x, y, scale, rules, targetCamera } = stage;
  useAnimatedReaction(
    () => {
      const limits = rules.get()?.limits;
      return limits && !targetCamera.get() ? clampCamera(getCamera({ x, y, scale }), limits) : null;
    },
    (camera, previous) => {
      if (!camera) return;
      // The length of a strip is an estimate, which can shrink while momentum is carrying the camera.
      if (!rules.get()?.isPaged && camera.y !== y.get()) setCamera(stage, camera);
      if (
        previous &&
        camera.x === previous.x &&
        camera.y === previous.y &&
        camera.scale === previous.scale
      )
        return;
      scheduleOnRN(onCameraMove, camera, stage.commandNumber.get());
    },
  );
}
