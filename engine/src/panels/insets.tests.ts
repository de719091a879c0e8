import { BLACK, createBox, DrawnPage, WHITE } from '../../../test/support/drawn-page';
import { expectPanels, expectShownWhole } from '../../../test/support/panel-assertions';
import { type Box, expandBox } from './box';

const HOST = createBox(40, 60, 560, 540);
const LAST_PANEL = createBox(40, 550, 560, 780);
const LEFT_INSET = createBox(70, 220, 230, 380);

function drawInsetPage(inset: Box, { paper = WHITE } = {}) {
  return new DrawnPage(paper)
    .drawPanels([HOST, LAST_PANEL])
    .fillBox(expandBox(inset, 6), paper)
    .drawPanels([inset]);
}

test('an inset on the side where reading starts comes before the panel around it', () => {
  expectPanels(drawInsetPage(LEFT_INSET), [LEFT_INSET, HOST, LAST_PANEL]);
  expectPanels(drawInsetPage(LEFT_INSET, { paper: BLACK }), [HOST, LEFT_INSET, LAST_PANEL], true);
});

test('a corner inset is a panel, and the panel around it is still shown whole', () => {
  const inset = createBox(390, 370, 560, 540);
  const page = drawInsetPage(inset);
  expectPanels(page, [HOST, inset, LAST_PANEL]);
  expectShownWhole(page, HOST);
});

test('a rectangular balloon, a disc and a window are not insets', () => {
  const disc = createBox(360, 90, 520, 250);
  const page = drawInsetPage(LEFT_INSET)
    .drawPanels([LEFT_INSET], WHITE)
    .drawText(expandBox(LEFT_INSET, -20))
    .fillEllipse(expandBox(disc, 6), WHITE)
    .fillEllipse(disc, BLACK)
    .drawPanels([createBox(360, 330, 520, 490)]);
  expectPanels(page, [HOST, LAST_PANEL]);
});
