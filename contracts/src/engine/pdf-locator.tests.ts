import fc from 'fast-check';
import {
  formatPdfPosition,
  formatPdfRegions,
  getPageProgress,
  parsePdfLocator,
} from './pdf-locator';

const pageIndex = fc.nat(100_000);
const fraction = fc.integer({ min: -10_000, max: 10_000 }).map((value) => value / 10_000);
const rect = fc.record({ x: fraction, y: fraction, width: fraction, height: fraction });

test.each([
  ['12', { pageIndex: 11, y: 0 }],
  ['12:3', { pageIndex: 11, y: 0 }],
  ['12@0.25,0.5', { pageIndex: 11, y: 0.25, x: 0.5 }],
  ['12@NaN', { pageIndex: 11, y: 0 }],
  ['0', { pageIndex: 0, y: 0 }],
  ['epubcfi(/6/4)', { pageIndex: 0, y: 0 }],
])('parses %s', (locator, expectedPosition) => {
  expect(parsePdfLocator(locator)).toEqual(expectedPosition);
});

test('a position round-trips and starts with its page number', () => {
  const position = fc.record({
    pageIndex,
    y: fraction,
    x: fc.option(fraction, { nil: undefined }),
  });
  fc.assert(
    fc.property(position, (expectedPosition) => {
      const locator = formatPdfPosition(expectedPosition);
      expect(parseInt(locator)).toBe(expectedPosition.pageIndex + 1);
      expect(parsePdfLocator(locator)).toEqual(expectedPosition);
    }),
  );
});

test('regions on several pages round-trip', () => {
  const region = fc.record({ pageIndex, rects: fc.array(rect, { minLength: 1 }) });
  fc.assert(
    fc.property(fc.array(region, { minLength: 1 }), (regions) => {
      const locator = formatPdfRegions(regions);
      expect(parseInt(locator)).toBe(regions[0]!.pageIndex + 1);
      expect(parsePdfLocator(locator).regions).toEqual(regions);
    }),
  );
});

test('any string yields a progress on the page that it names', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0129@~|;,:.-e') }), (text) => {
      const position = parsePdfLocator(text);
      expect(position.pageIndex).toBeGreaterThanOrEqual(0);
      expect(Math.floor(getPageProgress(position))).toBe(position.pageIndex);
    }),
  );
});
