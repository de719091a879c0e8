import type { PdfPageTheme } from '@endleaf/contracts/engine/pdf';

/** Maps each value of one channel onto the range between two `#rrggbb` colours. */
function buildChannelTable(black: string, white: string, channel: number): Uint8ClampedArray {
  const readChannel = (color: string): number =>
    parseInt(color.slice(1 + 2 * channel, 3 + 2 * channel), 16);
  const [start, end] = [readChannel(black), readChannel(white)];
  return new Uint8ClampedArray(256).map((_, value) => start + ((end - start) * value) / 255);
}

/**
 * Recolours opaque RGBA pixels in place: white becomes the paper and black the ink. A dark theme
 * inverts the lightness and keeps the hue, so that a red curve in a chart stays red.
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
      const shift = isDark ? 255 - Math.max(red, green, blue) - Math.min(red, green, blue) : 0;
      output =
        (255 << 24) |
        ((blues[blue + shift] ?? 0) << 16) |
        ((greens[green + shift] ?? 0) << 8) |
        (reds[red + shift] ?? 0);
    }
    pixels[index] = output;
  }
}
