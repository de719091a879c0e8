import sharp from 'sharp';
import { escapeXml } from '../file-builders/build-epub';

export function wrapText(text: string, maxLineLength: number): string[] {
  return text.match(new RegExp(`\\S.{0,${maxLineLength - 1}}(?=\\s|$)|\\S+`, 'g')) ?? [];
}

/** Returns centred lines of SVG text whose first baseline is at `y`. */
export function drawTextLines(
  lines: readonly string[],
  { x, y, fontSize, attributes }: { x: number; y: number; fontSize: number; attributes: string },
): string {
  return lines
    .map(
      (line, index) =>
        `<text x="${x}" y="${y + index * fontSize * 1.15}" font-size="${fontSize}" text-anchor="middle" ${attributes}>${escapeXml(line)}</text>`,
    )
    .join('');
}

export function renderJpeg(
  elements: string,
  { width, height }: { width: number; height: number },
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg({ quality: 86 }).toBuffer();
}
