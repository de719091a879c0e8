import { clampValue } from '@endleaf/contracts/geometry';
import { COVER_PALETTES, type CoverPalette } from '../../theme/cover-palettes';

export const COVER_VIEW_BOX = '0 0 120 180';

const TILE_SIZE = 20;
const COLUMN_COUNT = 7;
const ROW_COUNT = 9;

/** Each `shape` is SVG path data relative to the corner of its tile. */
const TILES = [
  { shape: 'm10 0l10 10l-10 10l-10 -10z', isStaggered: false },
  { shape: 'm0 4a10 10 0 0 0 20 0v5a10 10 0 0 1 -20 0z', isStaggered: true },
  { shape: 'l10 10l10 -10v9l-10 10l-10 -10z', isStaggered: false },
  { shape: 'm4 10a6 6 0 1 0 12 0a6 6 0 1 0 -12 0z', isStaggered: true },
  { shape: 'm10 0q0 10 10 10q-10 0 -10 10q0 -10 -10 -10q10 0 10 -10z', isStaggered: false },
  { shape: 'm2 18q0 -16 16 -16q0 16 -16 16z', isStaggered: true },
  { shape: 'm10 0l10 20h-20z', isStaggered: true },
  { shape: 'm6 0q7 5 0 10t0 10h8q-7 -5 0 -10t0 -10z', isStaggered: false },
  { shape: 'm8 3h4v5h5v4h-5v5h-4v-5h-5v-4h5z', isStaggered: true },
];

// One path per pattern keeps a cover at a single native shape.
const PATTERN_PATHS = TILES.map(({ shape, isStaggered }) =>
  Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const rowIndex = Math.floor(index / COLUMN_COUNT);
    const shift = isStaggered && rowIndex % 2 === 1 ? TILE_SIZE / 2 : 0;
    return `M${(index % COLUMN_COUNT) * TILE_SIZE - shift} ${rowIndex * TILE_SIZE}${shape}`;
  }).join(''),
);

export interface CoverDesign {
  palette: CoverPalette;
  patternPath: string;
  /** The title's font size as a fraction of the cover's width. */
  titleScale: number;
}

function computeTextHash(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1)
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  return hash;
}

/** Derives a design from the title alone, so that it is the same on every screen and device. */
export function createCoverDesign(title: string): CoverDesign {
  const hash = computeTextHash(title);
  // Lines can break anywhere in the scripts from U+2E80 upwards.
  const wordLengths = title.split(/[\s\u2e80-\uffff-]/).map((word) => word.length);
  const fittingScale = Math.min(1.1 / Math.max(...wordLengths), 0.6 / Math.sqrt(title.length));
  return {
    // The two lengths are coprime, so every combination occurs.
    palette: COVER_PALETTES[hash % COVER_PALETTES.length] ?? COVER_PALETTES[0],
    patternPath: PATTERN_PATHS[hash % PATTERN_PATHS.length] ?? '',
    titleScale: clampValue(fittingScale, 0.075, 0.14),
  };
}
