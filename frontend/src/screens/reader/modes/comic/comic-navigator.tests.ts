import fc from 'fast-check';
import type { LayoutContext } from './adapters/view-adapter';
import { formatLocator, parseLocator } from './comic-locator';
import { ComicNavigator } from './comic-navigator';
import { projectRect } from './stage/camera';

const PORTRAIT = { width: 400, height: 800 };
const LANDSCAPE = { width: 800, height: 400 };

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => ({
    x: 0,
    y: index / rowCount,
    width: 1,
    height: 1 / rowCount,
  }));
}

function createNavigator(overrides: Partial<LayoutContext>, locator = '1') {
  const context: LayoutContext = {
    viewMode: 'page',
    pageFit: 'screen',
    showsSpreads: true,
    isRightToLeft: false,
    viewport: PORTRAIT,
    pageCount: 20,
    getPageSize: () => ({ width: 1000, height: 1500 }),
    getRegions: () => createRows(3),
    ...overrides,
  };
  const listeners = { onChange: jest.fn(), onEndReached: jest.fn() };
  const navigator = new ComicNavigator(
    parseLocator(locator, context.pageCount),
    context,
    listeners,
  );
  return {
    navigator,
    context,
    ...listeners,
    getLocator: () => formatLocator(navigator.getProgress().position),
  };
}

test.each([
  ['12:3', '12:3'],
  ['12@0.25,0.1', '12@0.25'],
  ['12@-0.02', '12'],
  ['12~10,20,30,40|13~1,2,3,4', '12'],
  ['999', '20'],
  ['0:0', '1'],
  ['', '1'],
])('reads the locator %j as %j', (locator, expectedLocator) => {
  expect(formatLocator(parseLocator(locator, 20))).toBe(expectedLocator);
});

test('guided mode shows every panel whole, once, in both directions', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(4), { minLength: 1 }),
      fc.boolean(),
      fc.constantFrom(PORTRAIT, LANDSCAPE),
      (panelCounts, isRightToLeft, viewport) => {
        const { navigator, getLocator, onEndReached } = createNavigator({
          viewMode: 'guided',
          isRightToLeft,
          viewport,
          pageCount: panelCounts.length,
          getRegions: (index) => createRows(panelCounts[index]),
        });
        const expectedLocators = panelCounts.flatMap((count, index) =>
          count === 0
            ? `${index + 1}`
            : createRows(count).map((_, panelIndex) => `${index + 1}:${panelIndex + 1}`),
        );
        for (const locator of expectedLocators) {
          const { x, y, width, height } = projectRect(
            navigator.getLayout().limits.bounds,
            navigator.getCamera(),
          );
          expect(
            Math.min(x, y, viewport.width - x - width, viewport.height - y - height),
          ).toBeGreaterThan(-0.01);
          expect([getLocator(), navigator.getProgress().isAtEnd]).toEqual([
            locator,
            locator === expectedLocators.at(-1),
          ]);
          navigator.moveOneStep('forward');
        }
        for (const locator of expectedLocators.toReversed()) {
          expect(getLocator()).toBe(locator);
          navigator.moveOneStep('backward');
        }
        expect(onEndReached).toHaveBeenCalledTimes(1);
      },
    ),
  );
});

test('guided mode waits for detection instead of skipping panels', () => {
  const regions = [createRows(1)];
  const { navigator, getLocator } = createNavigator({
    viewMode: 'guided',
    getRegions: (index) => regions[index],
  });
  navigator.moveOneStep('forward');
  expect(getLocator()).toBe('1:1');
  regions.push(createRows(2));
  navigator.resumePendingStep();
  expect(getLocator()).toBe('2:1');
});

test('guided mode scrolls through a long panel of a strip at the width of the screen', () => {
  const { navigator, getLocator } = createNavigator({
    viewMode: 'guided',
    getPageSize: () => ({ width: 1000, height: 6000 }),
    getRegions: () => createRows(2),
  });
  const describeView = () => {
    const { y, width } = projectRect(navigator.getLayout().limits.bounds, navigator.getCamera());
    return `${getLocator()} y=${Math.round(y)} width=${Math.round(width)}`;
  };
  const views = [describeView()];
  for (const direction of ['forward', 'forward', 'backward'] as const) {
    navigator.moveOneStep(direction, { isSwipe: true });
    views.push(describeView());
  }
  expect(views).toEqual([
    '1:1 y=0 width=388',
    '1:1 y=-364 width=388',
    '1:2 y=0 width=388',
    '1:1 y=-364 width=388',
  ]);
});

test('spreads cover every page once, and never pair the cover or a wide page', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1 }), (wideFlags) => {
      const { navigator, onEndReached } = createNavigator({
        viewport: LANDSCAPE,
        pageCount: wideFlags.length,
        getPageSize: (index) => (wideFlags[index] ? LANDSCAPE : PORTRAIT),
      });
      const spreads: number[][] = [];
      while (onEndReached.mock.calls.length === 0) {
        spreads.push(navigator.getProgress().pageIndices);
        navigator.moveOneStep('forward');
      }
      expect(spreads.flat()).toEqual([...wideFlags.keys()]);
      expect(
        spreads
          .filter((spread) => spread.length === 2)
          .flat()
          .filter((index) => index === 0 || wideFlags[index]),
      ).toEqual([]);
    }),
  );
});

test('a tap scrolls a page that fits the width before turning it, and a swipe turns at once', () => {
  const { navigator, getLocator } = createNavigator({
    pageFit: 'width',
    viewport: { width: 600, height: 700 },
  });
  navigator.moveOneStep('forward');
  expect([getLocator(), navigator.getCamera().y]).toEqual(['1', -200]);
  navigator.moveOneStep('forward');
  navigator.moveOneStep('forward', { isSwipe: true });
  expect(getLocator()).toBe('3');
});

test('changes of mode and orientation keep the position, and are never saved', () => {
  const changeArbitrary = fc.record({
    viewMode: fc.constantFrom('page', 'guided', 'strip'),
    viewport: fc.constantFrom(PORTRAIT, LANDSCAPE),
  });
  fc.assert(
    fc.property(
      fc.array(changeArbitrary),
      fc.integer({ min: 1, max: 20 }),
      fc.constantFrom(PORTRAIT, LANDSCAPE),
      (changes, pageNumber, pageSize) => {
        const { navigator, context, getLocator, onChange } = createNavigator(
          { getPageSize: () => pageSize },
          `${pageNumber}:2`,
        );
        for (const change of changes) navigator.setContext({ ...context, ...change });
        navigator.setContext({ ...context, viewMode: 'guided' });
        expect(getLocator()).toBe(`${pageNumber}:2`);
        expect(onChange.mock.calls.every(([{ cause }]) => cause === 'layout')).toBe(true);
      },
    ),
  );
});

test('the strip does not move when a page above the screen loads', () => {
  const sizes = new Map([[9, PORTRAIT]]);
  const { navigator } = createNavigator(
    { viewMode: 'strip', getPageSize: (index) => sizes.get(index) },
    '10',
  );
  navigator.handleCameraMove({ x: 0, y: 100, scale: 1 });
  sizes.set(8, { width: 800, height: 12_000 });
  const { rect } = navigator.getLayout().pages.find(({ pageIndex }) => pageIndex === 9)!;
  expect(projectRect(rect, navigator.getCamera()).y).toBe(100);
});
