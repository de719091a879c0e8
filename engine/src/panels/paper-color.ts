import { type Axis, getPixelIndex, listAxes } from './axis';
import { computePixelDifference, getBrightness, type PageImage } from './page-image';

/** The range of each RGB channel. It is wide for stained paper and a point for digital pages. */
export type PaperColor = { low: number; high: number }[];

const SAMPLE_STEP = 16;
const SCAN_EDGE_FRACTION = 0.04;
const MAX_BLANK_DIFFERENCE = 32;
const MAX_BLANK_STEP_COUNT = 1;
const SPARSE_SAMPLE_STEP = 97;
/** A wider range in every channel is a gradient in the artwork. */
const MAX_PAPER_RANGE = 64;
const DARK_LEVEL = 80;
const SIMILAR_COLOR_DIFFERENCE = 12;

/** Returns pixel indices on the row or column at `across`, or none if artwork crosses it. */
function sampleBlankLine({ data }: PageImage, axis: Axis, across: number): number[] {
  const start = Math.ceil(axis.alongCount * SCAN_EDGE_FRACTION);
  const indices: number[] = [];
  let stepCount = 0;
  for (let along = start; along < axis.alongCount - start - 2; along += 1) {
    const index = getPixelIndex(axis, along, across);
    if (computePixelDifference(data, index, index + 2 * axis.alongStride) > MAX_BLANK_DIFFERENCE) {
      stepCount += 1;
      if (stepCount > MAX_BLANK_STEP_COUNT) return [];
    }
    if (along % SAMPLE_STEP === 0) indices.push(index);
  }
  return indices;
}

function sampleBlankLines(image: PageImage): number[] {
  const indices: number[] = [];
  for (const axis of listAxes(image)) {
    for (let across = 0; across < axis.acrossCount; across += 2) {
      indices.push(...sampleBlankLine(image, axis, across));
    }
  }
  return indices;
}

function computeByteQuantile(values: number[], fraction: number): number {
  const histogram = new Uint32Array(256);
  for (const value of values) histogram[value]! += 1;
  let remainingCount = values.length * fraction;
  return histogram.findIndex((count) => (remainingCount -= count) < 0);
}

/** Returns the brightest and the solid black pixels, for pages on which no whole line is blank. */
function sampleExtremePixels(image: PageImage): number[][] {
  const indices: number[] = [];
  for (let index = 0; index < image.width * image.height; index += SPARSE_SAMPLE_STEP)
    indices.push(index);
  const levels = indices.map((index) => getBrightness(image, index));
  const brightLevel = computeByteQuantile(levels, 0.98);
  const darkLevel = computeByteQuantile(levels, 0.15);
  return [
    indices.filter((_, sampleIndex) => levels[sampleIndex]! >= brightLevel),
    darkLevel < DARK_LEVEL / 2
      ? indices.filter((_, sampleIndex) => levels[sampleIndex]! <= darkLevel)
      : [],
  ];
}

function measureColor({ data }: PageImage, indices: number[]): PaperColor {
  return [0, 1, 2].map((channel) => {
    const values = indices.map((index) => data[index * 4 + channel]!);
    return { low: computeByteQuantile(values, 0.1), high: computeByteQuantile(values, 0.97) };
  });
}

function areColorsSimilar(first: PaperColor, second: PaperColor): boolean {
  return first.every(
    ({ low, high }, channel) =>
      Math.abs(low - second[channel]!.low) <= SIMILAR_COLOR_DIFFERENCE &&
      Math.abs(high - second[channel]!.high) <= SIMILAR_COLOR_DIFFERENCE,
  );
}

export function computeRangeDistance({ low, high }: PaperColor[number], value: number): number {
  return Math.max(0, low - value, value - high);
}

export function isDarkColor(color: PaperColor): boolean {
  return color.every(({ low }) => low < DARK_LEVEL);
}

/** Returns the colours that the gutters may have, the most likely first. */
export function listPaperColors(image: PageImage): PaperColor[] {
  const blankIndices = sampleBlankLines(image);
  return [
    blankIndices.filter((index) => getBrightness(image, index) >= DARK_LEVEL),
    blankIndices.filter((index) => getBrightness(image, index) < DARK_LEVEL),
    ...sampleExtremePixels(image),
  ]
    .filter((indices) => indices.length > 0)
    .map((indices) => measureColor(image, indices))
    .filter((color) => color.some(({ low, high }) => high - low <= MAX_PAPER_RANGE))
    .filter(
      (color, index, colors) =>
        !colors.slice(0, index).some((other) => areColorsSimilar(color, other)),
    );
}
