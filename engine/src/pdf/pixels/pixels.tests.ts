import type { Rect } from '@endleaf/contracts/geometry';
import fc from 'fast-check';
import { intersectRects, normalizeRect, UNIT_RECT } from '../geometry';
import { findCropRect, isPhotograph } from './page-content';
import { applyPageTheme } from './page-theme';
import { MAX_CANVAS_PIXELS, MAX_CANVAS_SIDE, planBaseTile, planDetailTiles } from './tile-plan';

const PAGE = { x: 0, y: 0, width: 100, height: 100 };

function drawPage(inkRects: Rect[], paper = 255) {
  const data = new Uint8ClampedArray(PAGE.width * PAGE.height * 4).fill(paper);
  for (const { x, y, width, height } of inkRects)
    for (let row = y; row < y + height; row += 1)
      data.fill(20, (row * PAGE.width + x) * 4, (row * PAGE.width + x + width) * 4);
  return { data, ...PAGE };
}

function matchRect(rect: Rect) {
  return Object.fromEntries(
    Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 5)]),
  );
}

describe('findCropRect', () => {
  test('removes the margins of yellowed paper, despite a shadow along the edge', () => {
    const text = { x: 10, y: 20, width: 70, height: 60 };
    const shadow = { x: 99, y: 0, width: 1, height: 100 };
    expect(findCropRect(drawPage([text, shadow], 200))).toEqual(
      matchRect({ x: 0.08, y: 0.18, width: 0.74, height: 0.64 }),
    );
  });

  test('keeps a blank page whole', () => {
    expect(findCropRect(drawPage([]))).toEqual(UNIT_RECT);
  });

  test('never cuts content, leaves the page or magnifies a sparse page', () => {
    const start = fc.integer({ min: 2, max: 60 });
    const length = fc.integer({ min: 1, max: 37 });
    const inkRect = fc.record({ x: start, y: start, width: length, height: length });
    fc.assert(
      fc.property(fc.array(inkRect, { minLength: 1, maxLength: 3 }), (inkRects) => {
        const crop = findCropRect(drawPage(inkRects));
        for (const rect of inkRects.map((ink) => normalizeRect(ink, PAGE)))
          expect(intersectRects(rect, crop)).toEqual(matchRect(rect));
        expect(intersectRects(crop, UNIT_RECT)).toEqual(matchRect(crop));
        expect(crop.width).toBeGreaterThan(0.6);
      }),
      { numRuns: 30 },
    );
  });
});

test('isPhotograph rejects an image that is mostly paper', () => {
  const page = drawPage([{ x: 0, y: 0, width: 100, height: 30 }]);
  expect(isPhotograph(page, { x: 0, y: 0, width: 1, height: 0.4 })).toBe(true);
  expect(isPhotograph(page, UNIT_RECT)).toBe(false);
});

test('the dark theme swaps paper and ink, and turns a dark blue link light blue', () => {
  const data = new Uint8ClampedArray([255, 255, 255, 255, 0, 0, 0, 255, 0, 0, 128, 255]);
  applyPageTheme(data, { paper: '#101010', ink: '#e0e0e0', isDark: true });
  expect([...data]).toEqual([16, 16, 16, 255, 224, 224, 224, 255, 198, 198, 224, 255]);
});

test('tiles cover a page of any size at full resolution, within the canvas limits', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (pageSize) => {
      const baseTile = planBaseTile(pageSize);
      const detailTiles = planDetailTiles(pageSize, UNIT_RECT);
      const areas = [baseTile, ...detailTiles].map(({ area }) => area);
      const pixelCounts = areas.map(({ width, height }) => width * height);
      const sides = areas.flatMap(({ width, height }) => [width, height]);
      expect(Math.max(...pixelCounts)).toBeLessThanOrEqual(MAX_CANVAS_PIXELS);
      expect(Math.max(...sides)).toBeLessThanOrEqual(MAX_CANVAS_SIDE);
      const sharpCounts = detailTiles.length > 0 ? pixelCounts.slice(1) : pixelCounts;
      expect(sharpCounts.reduce((sum, count) => sum + count)).toBe(
        pageSize.width * pageSize.height,
      );
    }),
  );
});
