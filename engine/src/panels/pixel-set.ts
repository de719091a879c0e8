import type { Box } from './box';

/** Consecutive pixels of one row. `right` is exclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

export interface PixelSet {
  /** Sorted by row, then by column. */
  runs: Run[];
  box: Box;
  pixelCount: number;
}

export function createPixelSet(runs: Run[]): PixelSet {
  let left = runs[0]?.left ?? 0;
  let right = left;
  let pixelCount = 0;
  for (const run of runs) {
    if (run.left < left) left = run.left;
    if (run.right > right) right = run.right;
    pixelCount += run.right - run.left;
  }
  return {
    runs,
    pixelCount,
    box: { left, top: runs[0]?.y ?? 0, right, bottom: (runs.at(-1)?.y ?? -1) + 1 },
  };
}

/** Returns the first index from `start` that differs from `value`, comparing 4 bytes at a time. */
function skipValue(bytes: DataView, start: number, end: number, value: number): number {
  const repeatedValue = value * 0x01010101;
  let index = start;
  while (index + 4 <= end && bytes.getInt32(index, true) === repeatedValue) index += 4;
  while (index < end && bytes.getUint8(index) === value) index += 1;
  return index;
}

/** `mask` holds only 0 and 1. */
export function listRuns(
  mask: Uint8Array,
  width: number,
  value: 0 | 1,
  { firstRow = 0 } = {},
): Run[] {
  const bytes = new DataView(mask.buffer, mask.byteOffset, mask.length);
  const runs: Run[] = [];
  for (let y = firstRow, rowStart = y * width; rowStart < mask.length; y += 1, rowStart += width) {
    const rowEnd = rowStart + width;
    let start = skipValue(bytes, rowStart, rowEnd, 1 - value);
    while (start < rowEnd) {
      const end = skipValue(bytes, start, rowEnd, value);
      runs.push({ y, left: start - rowStart, right: end - rowStart });
      start = skipValue(bytes, end, rowEnd, 1 - value);
    }
  }
  return runs;
}

export function fillRuns(mask: Uint8Array, width: number, runs: Run[]): void {
  for (const { y, left, right } of runs) mask.fill(1, y * width + left, y * width + right);
}

/** Groups sorted runs into connected components with a union-find structure. */
export function findComponents(runs: Run[], connectivity: 4 | 8): PixelSet[] {
  const diagonalOffset = connectivity === 8 ? 1 : 0;
  const parents = new Int32Array(runs.length);
  function findRoot(runIndex: number): number {
    let index = runIndex;
    while (parents[index] !== index) index = parents[index] = parents[parents[index]!]!;
    return index;
  }

  let firstAbove = 0;
  for (let index = 0; index < runs.length; index += 1) {
    const { y, left, right } = runs[index]!;
    parents[index] = index;
    while (
      runs[firstAbove]!.y < y - 1 ||
      (runs[firstAbove]!.y < y && runs[firstAbove]!.right + diagonalOffset <= left)
    ) {
      firstAbove += 1;
    }
    for (
      let above = firstAbove;
      runs[above]!.y < y && runs[above]!.left < right + diagonalOffset;
      above += 1
    ) {
      parents[findRoot(index)] = findRoot(above);
    }
  }

  const groups: Run[][] = [];
  const groupNumbers = new Int32Array(runs.length);
  for (let index = 0; index < runs.length; index += 1) {
    const groupNumber = (groupNumbers[findRoot(index)] ||= groups.push([]));
    groups[groupNumber - 1]!.push(runs[index]!);
  }
  return groups.map(createPixelSet);
}
