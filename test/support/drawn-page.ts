import { type Box, expandBox } from '../../engine/src/panels/box';

export type Color = [number, number, number];
export const WHITE: Color = [255, 255, 255];
export const BLACK: Color = [0, 0, 0];
export const ARTWORK: Color = [120, 160, 200];

export function createBox(left: number, top: number, right: number, bottom: number): Box {
  return { left, top, right, bottom };
}

/** A comic page drawn in code, at the size that the panel detector analyses. */
export class DrawnPage {
  readonly data: Uint8ClampedArray;

  constructor(
    paper = WHITE,
    readonly width = 600,
    readonly height = 850,
  ) {
    this.data = new Uint8ClampedArray(width * height * 4).fill(255);
    this.fillBox(createBox(0, 0, width, height), paper);
  }

  fillBox(box: Box, [red, green, blue]: Color, isInside?: (x: number, y: number) => boolean) {
    for (let y = box.top; y < box.bottom; y += 1) {
      for (let x = box.left; x < box.right; x += 1) {
        if (isInside && !isInside(x, y)) continue;
        const offset = (y * this.width + x) * 4;
        this.data[offset] = red;
        this.data[offset + 1] = green;
        this.data[offset + 2] = blue;
      }
    }
    return this;
  }

  fillEllipse(box: Box, color: Color) {
    const { left, top, right, bottom } = box;
    return this.fillBox(
      box,
      color,
      (x, y) =>
        ((2 * x + 1 - left - right) / (right - left)) ** 2 +
          ((2 * y + 1 - top - bottom) / (bottom - top)) ** 2 <=
        1,
    );
  }

  drawPanels(boxes: Box[], color = ARTWORK) {
    for (const box of boxes) this.fillBox(box, BLACK).fillBox(expandBox(box, -2), color);
    return this;
  }

  drawText(box: Box) {
    return this.fillBox(box, BLACK, (x, y) => (x - box.left) % 7 < 4 && (y - box.top) % 12 < 8);
  }

  drawBalloon(box: Box, color = WHITE) {
    return this.fillEllipse(box, BLACK)
      .fillEllipse(expandBox(box, -2), color)
      .drawText(expandBox(box, -30));
  }
}
