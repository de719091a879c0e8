import fc from 'fast-check';
import {
  ARTWORK,
  BLACK,
  type Color,
  createBox,
  DrawnPage,
  WHITE,
} from '../../../test/support/drawn-page';
import {
  detectBoxes,
  expectPanels,
  expectShownWhole,
} from '../../../test/support/panel-assertions';
import { type Box, computeContainedFraction, expandBox } from './box';
import { getAnalysisSize } from './page-image';

const YELLOWED: Color = [232, 205, 140];
const GRID = [
  createBox(40, 60, 295, 410),
  createBox(305, 60, 560, 410),
  createBox(40, 420, 295, 780),
  createBox(305, 420, 560, 780),
];

function splitInterval(start: number, end: number, weights: number[], gap: number) {
  const scale = (end - start + gap) / weights.reduce((sum, weight) => sum + weight);
  let position = start;
  return weights.map((weight) => [
    Math.round(position),
    Math.round((position += weight * scale) - gap),
  ]);
}

describe('panels', () => {
  test('finds any grid in reading order on white, yellowed and black paper', () => {
    const weight = fc.integer({ min: 4, max: 7 });
    const row = fc.record({
      weight,
      columnWeights: fc.array(weight, { minLength: 1, maxLength: 3 }),
    });
    fc.assert(
      fc.property(
        fc.array(row, { minLength: 2, maxLength: 4 }),
        fc.integer({ min: 4, max: 24 }),
        fc.constantFrom(WHITE, YELLOWED, BLACK),
        fc.boolean(),
        (rows, gap, paper, isRightToLeft) => {
          const boxes = splitInterval(
            40,
            810,
            rows.map((entry) => entry.weight),
            gap,
          ).flatMap(([top, bottom], index) => {
            const rowBoxes = splitInterval(30, 570, rows[index].columnWeights, gap).map(
              ([left, right]) => createBox(left, top, right, bottom),
            );
            return isRightToLeft ? rowBoxes.reverse() : rowBoxes;
          });
          expectPanels(new DrawnPage(paper).drawPanels(boxes), boxes, isRightToLeft);
        },
      ),
      { numRuns: 10 },
    );
  });

  test.each<[string, Box[]]>([
    ['stacked beside a tall panel', [GRID[0], GRID[2], createBox(305, 60, 560, 780)]],

    [
      'that share their frames',
      [createBox(40, 60, 560, 411), createBox(40, 409, 301, 780), createBox(299, 409, 560, 780)],
    ],
  ])('finds panels %s', (_, boxes) => expectPanels(new DrawnPage().drawPanels(boxes), boxes));

  test('finds the panels of a pinwheel, which no straight cut divides', () => {
    const boxes = [
      createBox(40, 60, 380, 290),
      createBox(390, 60, 560, 540),
      createBox(40, 300, 210, 780),
      createBox(220, 300, 380, 540),
      createBox(220, 550, 560, 780),
    ];
    const { panels } = detectBoxes(new DrawnPage().drawPanels(boxes));
    expect(new Set(panels)).toEqual(new Set(boxes));
    expect([panels[0], panels[4]]).toEqual([boxes[0], boxes[4]]);
  });

  test('separates a panel from a taller panel that it touches', () => {
    const boxes = [createBox(40, 110, 305, 360), GRID[1], createBox(40, 420, 560, 780)];
    expectPanels(
      new DrawnPage().drawPanels(boxes).fillBox(createBox(290, 112, 320, 358), ARTWORK),
      boxes,
      false,
      10,
    );
  });

  test('keeps a balloon in its panel when the panel is open to the margin', () => {
    const boxes = [createBox(40, 0, 560, 410), GRID[2], GRID[3]];
    const page = new DrawnPage().drawPanels(boxes).fillBox(createBox(42, 0, 558, 408), WHITE);
    expectPanels(
      page.drawBalloon(createBox(70, 60, 220, 300)).drawBalloon(createBox(380, 60, 530, 300)),
      boxes,
    );
  });

  test('finds panels that bleed off the page', () => {
    const boxes = [
      createBox(0, 0, 600, 400),
      createBox(0, 410, 250, 850),
      createBox(260, 410, 600, 850),
    ];
    expectPanels(
      boxes.reduce(
        (page, box) => page.fillBox(box, ARTWORK).drawText(expandBox(box, -20)),
        new DrawnPage(),
      ),
      boxes,
    );
  });

  test('follows a slanted gutter', () => {
    const box = createBox(40, 60, 560, 410);
    const page = new DrawnPage()
      .drawPanels([box, GRID[2], GRID[3]])
      .fillBox(box, WHITE, (x, y) => (x - 250 - (y - 60) * 0.3) ** 2 < 25);
    expectPanels(page, [
      createBox(40, 60, 350, 410),
      createBox(255, 60, 560, 410),
      GRID[2],
      GRID[3],
    ]);
  });

  test('finds frames around line art', () =>
    expectPanels(new DrawnPage().drawPanels(GRID, WHITE), GRID));

  test("ignores a scanner's dark surround", () => {
    expectPanels(
      new DrawnPage(BLACK).fillBox(createBox(8, 8, 592, 842), YELLOWED).drawPanels(GRID),
      GRID,
    );
  });

  test('finds a gutter that a balloon covers except for its ends', () => {
    const boxes = [
      createBox(40, 60, 295, 260),
      createBox(305, 60, 560, 260),
      createBox(40, 270, 560, 780),
    ];
    expectPanels(
      new DrawnPage().drawPanels(boxes).drawBalloon(createBox(230, 72, 350, 248)),
      boxes,
      false,
      10,
    );
  });

  test('finds a gutter with a balloon over each end', () => {
    const boxes = [GRID[0], GRID[1], createBox(40, 420, 560, 780)];
    expectPanels(
      new DrawnPage()
        .drawPanels(boxes)
        .drawBalloon(createBox(230, 70, 350, 150))
        .drawBalloon(createBox(250, 320, 370, 400)),
      boxes,
      false,
      10,
    );
  });

  test('finds the panels of a vertical strip', () => {
    const boxes = [0, 1, 2, 3].map((index) =>
      createBox(40, 100 + index * 600, 560, 500 + index * 600),
    );
    expectPanels(new DrawnPage(WHITE, 600, 2500).drawPanels(boxes), boxes);
  });

  test.each([false, true])(
    'reads a spread one page at a time (isRightToLeft=%s)',
    (isRightToLeft) => {
      const boxes = [
        ...GRID,
        ...GRID.map((box) => ({ ...box, left: box.left + 600, right: box.right + 600 })),
      ];
      const expectedBoxes = isRightToLeft
        ? [5, 4, 7, 6, 1, 0, 3, 2].map((index) => boxes[index])
        : boxes;
      expectPanels(new DrawnPage(WHITE, 1200, 850).drawPanels(boxes), expectedBoxes, isRightToLeft);
    },
  );

  test('reads a landscape page with even gutters row by row', () => {
    const boxes = [
      createBox(40, 40, 595, 395),
      createBox(605, 40, 1160, 395),
      createBox(40, 405, 595, 760),
      createBox(605, 405, 1160, 760),
    ];
    expectPanels(new DrawnPage(WHITE, 1200, 800).drawPanels(boxes), boxes);
  });

  test.each<[string, () => DrawnPage]>([
    ['blank page', () => new DrawnPage()],
    ['splash page', () => new DrawnPage().drawPanels([createBox(40, 60, 560, 780)])],
    ['text page', () => new DrawnPage().drawText(GRID[0]).drawText(GRID[1]).drawText(GRID[2])],
  ])('returns no panels for a %s', (_, createPage) => {
    expect(detectBoxes(createPage())).toEqual({ panels: [], viewRegions: [] });
  });

  test('returns boxes inside the page for tiny images of any content', () => {
    const side = fc.integer({ min: 1, max: 24 });
    fc.assert(
      fc.property(
        side,
        side,
        fc.array(fc.boolean(), { minLength: 1, maxLength: 60 }),
        (width, height, pattern) => {
          const pageBox = createBox(0, 0, width, height);
          const page = new DrawnPage(WHITE, width, height).fillBox(
            pageBox,
            BLACK,
            (x, y) => pattern[(y * width + x) % pattern.length],
          );
          const { panels, viewRegions } = detectBoxes(page);
          expect(
            [...panels, ...viewRegions].filter(
              (box) => computeContainedFraction(box, pageBox) !== 1,
            ),
          ).toEqual([]);
        },
      ),
    );
  });
});

describe('view regions', () => {
  test('show a balloon whole wherever it lies', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 150, max: 310 }),
        fc.integer({ min: 300, max: 430 }),
        fc.constantFrom(WHITE, BLACK),
        fc.constantFrom(WHITE, YELLOWED),
        (x, y, paper, color) => {
          const balloon = createBox(x, y, x + 140, y + 100);
          expectShownWhole(
            new DrawnPage(paper).drawPanels(GRID).drawBalloon(balloon, color),
            balloon,
          );
        },
      ),
      { numRuns: 10 },
    );
  });

  test('include a balloon that protrudes into the margin, while the panel does not', () => {
    const balloon = createBox(100, 20, 220, 120);
    const page = new DrawnPage().drawPanels(GRID).drawBalloon(balloon);
    expectPanels(page, GRID);
    expectShownWhole(page, balloon);
  });

  test('show the text of a balloon without an outline whole', () => {
    const text = createBox(255, 200, 355, 244);
    expectShownWhole(
      new DrawnPage()
        .drawPanels(GRID)
        .fillEllipse(createBox(225, 170, 385, 270), WHITE)
        .drawText(text),
      text,
    );
  });

  test('include a title and artwork outside every frame', () => {
    const title = createBox(100, 26, 500, 34);
    const artwork = createBox(480, 800, 540, 825);
    const page = new DrawnPage().drawPanels(GRID).drawText(title).fillEllipse(artwork, ARTWORK);
    expectPanels(page, GRID);
    expectShownWhole(page, title);
    expectShownWhole(page, artwork);
  });
});

test('the analysis size is independent of the resolution and bounded for long strips', () => {
  expect(getAnalysisSize({ width: 4000, height: 6000 })).toEqual({ width: 600, height: 900 });
  expect(getAnalysisSize({ width: 400, height: 600 })).toEqual({ width: 600, height: 900 });
  expect(getAnalysisSize({ width: 800, height: 64_000 })).toEqual({ width: 200, height: 16_000 });
});
