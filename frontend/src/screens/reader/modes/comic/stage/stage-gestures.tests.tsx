import * as reanimated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStage, updateStage } from './stage';
import { createStageGesture } from './stage-gestures';

// A browser runs worklets on the main thread, so only this test notices one that a phone cannot run.
test('worklets capture only worklets, shared values and plain data', () => {
  const callbacks = { onSwipe() {}, onEdgeTap() {}, onCenterTap() {}, onDoubleTap() {} };
  const checkedValues = new Set<unknown>([
    scheduleOnRN,
    ...Object.values(reanimated),
    ...Object.values(callbacks),
  ]);

  function listInvalidCaptures(value, path: string): string[] {
    if (value === undefined) return [path];
    if (Object(value) !== value || checkedValues.has(value) || reanimated.isSharedValue(value))
      return [];
    checkedValues.add(value);
    const members = typeof value === 'function' ? value.__closure : value;
    if (members?.constructor !== Object && !Array.isArray(members)) return [path];
    return Object.entries(members).flatMap(([name, member]) =>
      listInvalidCaptures(member, `${path}.${name}`),
    );
  }

  const handlers = createStageGesture(createStage(), callbacks)
    .toGestureArray()
    .flatMap((gesture) =>
      Object.values(gesture.handlers).filter((handler) => typeof handler === 'function'),
    );
  expect(handlers.length).toBeGreaterThan(8);
  expect(listInvalidCaptures({ handlers, updateStage }, 'root')).toEqual([]);
});
