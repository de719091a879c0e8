import { type Axis, getBoxRanges, listAxes } from '../axis';
import { classifyStrokePixel, locateStroke } from '../frame-stroke';
import type { Line } from '../line';
import type { PageImage } from '../page-image';
import { findChord, type Region } from '../region';
import type { Segmentation } from '../segmentation';
import { type Cut, MAX_SKEW } from './cut';

const MIN_STROKE_LENGTH = 0.35;
const MIN_STROKE_COVERAGE = 0.95;
/** More than the height of a caption box, which a ruled line also separates from its picture. */
const MIN_STROKE_DEPTH = 0.2;
const SAMPLE_COUNT = 12;

/** A quick test on a few samples, which rejects nearly every line. */
function isStrokeLikely(image: PageImage, line: Line, start: number, end: number): boolean {
  let penalty = 0;
  for (let sample = 0; sample < SAMPLE_COUNT && penalty < 6; sample += 1) {
    const kind = classifyStrokePixel(
      image,
      line,
      Math.floor(start + ((end - start) * (sample + 1)) / (SAMPLE_COUNT + 1)),
    );
    if (kind !== 'stroke') penalty += kind === 'solid' ? 1 : 3;
  }
  return penalty < 6;
}

function listCandidateLines(page: Segmentation, region: Region, axis: Axis): Line[] {
  const { alongStart, alongEnd, acrossStart, acrossEnd } = getBoxRanges(axis, region.box);
  const length = alongEnd - alongStart;
  if (length < page.unit * MIN_STROKE_LENGTH) return [];
  const depth = Math.round(page.unit * MIN_STROKE_DEPTH);
  const maxRise = 2 * Math.round((length * MAX_SKEW) / 2);
  const lines: Line[] = [];
  for (let rise = -maxRise; rise <= maxRise; rise += 2) {
    const line = { axis, intercept: 0, slope: rise / length };
    for (let across = acrossStart + depth; across < acrossEnd - depth; across += 1) {
      line.intercept = across - (line.slope * (alongStart + alongEnd)) / 2;
      if (isStrokeLikely(page.image, line, alongStart, alongEnd)) lines.push({ ...line });
    }
  }
  return lines;
}

/** Finds a ruled line from one side of the region to the other, between panels without a gutter. */
export function findStrokeCut(page: Segmentation, region: Region): Cut | null {
  let bestCut: Cut | null = null;
  let bestCoverage = MIN_STROKE_COVERAGE;
  for (const line of listAxes(page).flatMap((axis) => listCandidateLines(page, region, axis))) {
    const chord = findChord(region, line);
    if (!chord) continue;
    const flags = locateStroke(page.image, line, chord);
    const coverage = flags.reduce((sum, flag) => sum + flag, 0) / flags.length;
    if (coverage > bestCoverage) {
      bestCoverage = coverage;
      bestCut = { line, blockedIndices: [], isRuled: true };
    }
  }
  return bestCut;
}
