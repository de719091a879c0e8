import type { PdfPageTheme } from '@endleaf/contracts/engine/pdf';
import { clampValue } from '@endleaf/contracts/geometry';

export function computeLuminance(red: number, green: number, blue: number): number {
  return (red * 5 + green * 9 + blue * 2) >> 4;
}

function readTable(table: Uint8ClampedArray, value: number): number {
  return table[clampValue(value, 0, 255)] ?? 0;
}

/** Maps each value of one channel onto the range between two `#rrggbb` colours. */
function buildChannelTable(black: string, white: string, channel: number): Uint8ClampedArray {
  const readChannel = (color: string): number =>
    parseInt(color.slice(1 + 2 * channel, 3 + 2 * channel), 16);
  const [start, end] = [readChannel(black), readChannel(white)];
  return new Uint8ClampedArray(256).map((_, value) => start + ((end - start) * value) / 255);
}

/**
 * Recolours opaque RGBA pixels in place: white becomes the paper and black the ink. A dark theme
 * inverts the luminance and keeps the hue, so that a red curve in a chart stays red.
 */
export function applyPageTheme(data: Uint8ClampedArray, theme: PdfPageTheme): void {
  const { paper, ink, isDark } = theme;
  const [black, white] = isDark ? [paper, ink] : [ink, paper];
  const reds = buildChannelTable(black, white, 0);
  const greens = buildChannelTable(black, white, 1);
  const blues = buildChannelTable(black, white, 2);
  const pixels = new Int32Array(data.buffer, data.byteOffset, data.length / 4);
  let input = 0;
  let output = 0;
  for (let index = 0; index < pixels.length; index += 1) {
    // Most pixels equal their predecessor.
    if (pixels[index] !== input) {
      input = pixels[index] ?? 0;
      const red = input & 255;
      const green = (input >> 8) & 255;
      const blue = (input >> 16) & 255;
      const shift = isDark ? 255 - 2 * computeLuminance(red, green, blue) : 0;
      output =
        (255 << 24) |
        (readTable(blues, blue + shift) << 16) |
        (readTable(greens, green + shift) << 8) |
        readTable(reds, red + shift);
    }
    pixels[index] = output;
  }
}
