import fc from 'fast-check';
import { computeMenuPosition } from './menu-placement';

const bounds = { x: 4, y: 47, width: 382, height: 760 };
const size = { width: 310, height: 46 };

test('the menu goes below a selection on the first line', () => {
  const anchor = { x: 20, y: 60, width: 100, height: 20 };
  expect(computeMenuPosition({ anchor, bounds, ...size })).toEqual({ left: 4, top: 112 });
});

test('the menu stays inside the bounds for any selection', () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      fc.record({ x: coordinate, y: coordinate, width: fc.nat(2000), height: fc.nat(2000) }),
      (anchor) => {
        const { left, top } = computeMenuPosition({ anchor, bounds, ...size });
        expect(left).toBeGreaterThanOrEqual(bounds.x);
        expect(left + size.width).toBeLessThanOrEqual(bounds.x + bounds.width);
        expect(top).toBeGreaterThanOrEqual(bounds.y);
        expect(top + size.height).toBeLessThanOrEqual(bounds.y + bounds.height);
      },
    ),
  );
});
