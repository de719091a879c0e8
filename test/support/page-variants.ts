import sharp from 'sharp';
import { createSeededRandom } from '../../dev/file-builders/seeded-random';

/** x, y, width and height as fractions of the page. */
export type PanelBox = [number, number, number, number];

interface PageVariant {
  transformImage(image: Buffer): Promise<Buffer>;
  transformBoxes?(boxes: PanelBox[], image: Buffer): Promise<PanelBox[]>;
}

const ROTATION_DEGREES = 1.5;
const NOISE_AMPLITUDE = 24;

function rotateBox([x, y, width, height]: PanelBox, aspectRatio: number): PanelBox {
  const sine = Math.sin((ROTATION_DEGREES * Math.PI) / 180);
  const cosine = Math.cos((ROTATION_DEGREES * Math.PI) / 180);
  const pageWidth = aspectRatio * cosine + sine;
  const pageHeight = aspectRatio * sine + cosine;
  return [
    (x * aspectRatio * cosine + (1 - y - height) * sine) / pageWidth,
    (x * aspectRatio * sine + y * cosine) / pageHeight,
    (width * aspectRatio * cosine + height * sine) / pageWidth,
    (width * aspectRatio * sine + height * cosine) / pageHeight,
  ];
}

async function addNoise(image: Buffer) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const randomBytes = createSeededRandom(1).generateBytes(data.length + 1);
  const pixels = new Uint8ClampedArray(data);
  for (let offset = 0; offset < pixels.length; offset += info.channels) {
    const noise = ((randomBytes[offset] - randomBytes[offset + 1]) / 255) * NOISE_AMPLITUDE;
    for (let channel = 0; channel < info.channels; channel += 1) pixels[offset + channel] += noise;
  }
  return sharp(pixels, { raw: info }).jpeg({ quality: 70 }).toBuffer();
}

/** Degradations that other scans of the same page would have. */
export const PAGE_VARIANTS: Record<string, PageVariant> = {
  original: { transformImage: async (image) => image },
  rescaled: { transformImage: (image) => sharp(image).resize({ height: 700 }).jpeg().toBuffer() },
  tinted: {
    transformImage: (image) =>
      sharp(image)
        .pipelineColourspace('srgb')
        .linear([0.8, 0.74, 0.6], [30, 25, 20])
        .jpeg()
        .toBuffer(),
  },
  noisy: { transformImage: addNoise },
  rotated: {
    transformImage: (image) =>
      sharp(image).rotate(ROTATION_DEGREES, { background: 'white' }).jpeg().toBuffer(),
    async transformBoxes(boxes, image) {
      const { width, height } = await sharp(image).metadata();
      return boxes.map((box) => rotateBox(box, width / height));
    },
  },
};
