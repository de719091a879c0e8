import { renderHook } from '@testing-library/react-native';
import { useTouchedValue } from './touched-value.hooks';

test('a press receives the value that was touched, and a later one the current value', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useTouchedValue, { initialProps: 'touched' });
  result.current.touchHandlers.onTouchStart();
  rerender('current');
  result.current.touchHandlers.onTouchEnd();
  expect(result.current.getTouchedValue()).toBe('touched');
  jest.runAllTimers();
  expect(result.current.getTouchedValue()).toBe('current');
});
