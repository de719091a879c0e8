import { getPixelIndex } from '../axis';
import type { FrameEdge } from '../frame-edges';
import { locateStroke } from '../frame-stroke';
import { getAcross, type Line, LineFit, shiftLine } from '../line';
import type { Chord } from '../region';
import type { Segmentation } from '../segmentation';
import type { Cut } from './cut';

/** What lies along a frame edge when it is extended across a region. Lengths are in pixels. */
export interface GutterProfile extends Cut {
  length: number;
  /** Where paper meets ink on the line. */
  framedLength: number;
  /** Where a second, parallel frame faces the first across the gutter. */
  pairedLength: number;
  /** Where the frame encloses content, as opposed to being a stroke on the background. */
  solidLength: number;
  /** Where the frame continues as a stroke between two areas of artwork. */
  strokeLength: number;
  gutterWidth: number;

  /** How many of the two ends are crossed by content, such as a surrounding frame. */
  blockedEndCount: number;
}

const SEARCH_OFFSETS = [0, 1, -1, 2, -2];
const MIN_FRAME_RUN_PIXELS = 12;
const CLEARANCE_PIXELS = 1.5;
const MIN_RULED_FRACTION = 0.8;
const END_PIXELS = 5;
const SOLID_DEPTH_PIXELS = 8;
const MAX_GUTTER_WIDTH = 0.07;

/** Returns the frame's across value for each position of the chord, or -1 where it is absent. */
function locateFrame(
  { paperMask }: Segmentation,
  line: Line,
  contentSide: number,
  { start, end }: Chord,
): Int16Array {
  const { axis } = line;
  const positions = new Int16Array(end - start + 1).fill(-1);
  let runStart = 0;
  for (let index = 0; index <= positions.length; index += 1) {
    let position = -1;
    const center = Math.round(getAcross(line, start + index));
    if (index < positions.length && center >= 3 && center < axis.acrossCount - 3) {
      for (let attempt = 0; attempt < SEARCH_OFFSETS.length; attempt += 1) {
        const offset = SEARCH_OFFSETS[attempt]!;
        const pixelIndex = getPixelIndex(axis, start + index, center + offset);
        if (paperMask[pixelIndex] && !paperMask[pixelIndex + contentSide * axis.acrossStride]) {
          position = positions[index] = center + offset;
          break;
        }
      }
    }
    if (position >= 0 && (index === runStart || Math.abs(position - positions[index - 1]!) <= 1))
      continue;
    // Hatching and lettering also have transitions on the line, but only in short runs.
    if (index > runStart && index - runStart < MIN_FRAME_RUN_PIXELS)
      positions.fill(-1, runStart, index);
    runStart = position >= 0 ? index : index + 1;
  }
  return positions;
}

/** Fits the line to all collinear parts of the frame, since one short part gives a poor slope. */
function traceFrame(
  page: Segmentation,
  edge: FrameEdge,
  chord: Chord,
): { frameLine: Line; positions: Int16Array } {
  let frameLine = edge.line;
  let positions = locateFrame(page, frameLine, edge.contentSide, chord);
  let fittedCount = edge.end - edge.start;
  for (let iteration = 0; iteration < 2; iteration += 1) {
    const fit = new LineFit();
    for (let index = 0; index < positions.length; index += 1) {
      if (positions[index]! >= 0) fit.addPoint(chord.start + index, positions[index]!);
    }
    if (fit.count < fittedCount + MIN_FRAME_RUN_PIXELS) break;
    fittedCount = fit.count;
    frameLine = fit.getLine(frameLine.axis);
    positions = locateFrame(page, frameLine, edge.contentSide, chord);
  }
  return { frameLine, positions };
}

function findDominantWidth(widthCounts: Uint16Array): {
  gutterWidth: number;
  pairedLength: number;
} {
  let dominant = { gutterWidth: 0, pairedLength: 0 };
  for (let first = 1; first + 4 < widthCounts.length; first += 1) {
    let pairedLength = 0;
    let widthSum = 0;
    for (let width = first; width < first + 4; width += 1) {
      pairedLength += widthCounts[width]!;
      widthSum += width * widthCounts[width]!;
    }
    if (pairedLength > dominant.pairedLength)
      dominant = { gutterWidth: widthSum / pairedLength, pairedLength };
  }
  return dominant;
}

export function measureGutter(page: Segmentation, edge: FrameEdge, chord: Chord): GutterProfile {
  const { contentSide } = edge;
  const { frameLine, positions } = traceFrame(page, edge, chord);
  const { axis } = frameLine;
  const line = shiftLine(frameLine, -contentSide * CLEARANCE_PIXELS);

  const strokeFlags = locateStroke(
    page.image,
    shiftLine(frameLine, contentSide * CLEARANCE_PIXELS),
    chord,
  );
  const maxWidth = Math.ceil(page.unit * MAX_GUTTER_WIDTH);
  const widthCounts = new Uint16Array(maxWidth + 1);
  const blockedIndices: number[] = [];
  let framedLength = 0;
  let solidLength = 0;
  let strokeLength = 0;
  let isStartBlocked = false;
  let isEndBlocked = false;

  function isSet(mask: Uint8Array, along: number, across: number): boolean {
    return (
      across < 0 || across >= axis.acrossCount || mask[getPixelIndex(axis, along, across)] === 1
    );
  }

  for (let index = 0; index < positions.length; index += 1) {
    const along = chord.start + index;
    const position = positions[index]!;
    if (position >= 0) {
      let width = 1;
      while (width < maxWidth && isSet(page.paperMask, along, position - contentSide * width))
        width += 1;
      widthCounts[width]! += 1;
      framedLength += 1;
      if (!isSet(page.backgroundMask, along, position + contentSide * SOLID_DEPTH_PIXELS)) {
        solidLength += 1;
      }
      continue;
    }
    const across = Math.round(getAcross(line, along));
    if (isSet(page.backgroundMask, along, across)) continue;
    if (strokeFlags[index]) strokeLength += 1;
    else blockedIndices.push(getPixelIndex(axis, along, across));
    if (isSet(page.paperMask, along, across)) continue;
    isStartBlocked ||= index < END_PIXELS;
    isEndBlocked ||= index >= positions.length - END_PIXELS;
  }
  return {
    line,
    length: positions.length,
    framedLength,
    strokeLength,
    solidLength,
    isRuled: framedLength + strokeLength >= positions.length * MIN_RULED_FRACTION,
    blockedIndices,
    blockedEndCount: Number(isStartBlocked) + Number(isEndBlocked),
    ...findDominantWidth(widthCounts),
  };
}
