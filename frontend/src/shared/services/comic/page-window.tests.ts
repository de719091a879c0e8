import { setImmediate } from 'node:timers/promises';
import { PageWindow } from './page-window';

test('loads only the requested pages, keeps the retained ones and disposes the rest', async () => {
  const loadValue = jest.fn(async ({ pageIndex }) => `page ${pageIndex}`);
  const disposeValue = jest.fn();
  const pageWindow = new PageWindow({ loadValue, disposeValue, onLoad() {} });
  pageWindow.setPages([1, 2]);
  await setImmediate();
  pageWindow.setPages([3, 4, 2], [3]);
  await setImmediate();

  expect([1, 2, 3, 4].map((pageIndex) => pageWindow.getValue(pageIndex))).toEqual([
    undefined,
    'page 2',
    'page 3',
    undefined,
  ]);
  expect(loadValue).toHaveBeenCalledTimes(3);
  expect(disposeValue.mock.calls).toEqual([['page 1']]);
});
