import type { BookAppearance } from '@endleaf/contracts/engine/book';
import { computePageLayout } from './page-layout';

const appearance = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  fontSize: 18,
  margin: 24,
  flow: 'paginated',
} as BookAppearance;

test.each([
  [390, 844, 1],
  [844, 390, 2],
  [820, 1180, 1],
  [1180, 820, 2],
])('a window of %ix%i has a column count of %i', (width, height, expectedCount) => {
  expect(computePageLayout(appearance, { width, height }).columnCount).toBe(expectedCount);
});
