import type { SeededRandom } from '../file-builders/seeded-random';

/** Colours from back to front: upper sky, lower sky, sun, then three layers of land. */
const SCENE_PALETTES = {
  dusk: ['#2B2150', '#E9816B', '#FFE3A3', '#7A4272', '#46295A', '#1F1536'],
  sea: ['#0F4C64', '#8FD3CE', '#FFF4D2', '#2C8496', '#17607A', '#0B3349'],
  night: ['#090F2B', '#2C4A86', '#F6EFD2', '#223A6E', '#16264E', '#0A1230'],
  frost: ['#4D7BA6', '#E4EEF3', '#FFFFFF', '#A5C3D8', '#6893B5', '#2D4E70'],
  ember: ['#7C1F24', '#F4A950', '#FFF0C2', '#C2542D', '#84301F', '#3E1714'],
  moss: ['#1F4A3C', '#D5DE9A', '#FFF9D9', '#6E9B5E', '#3C6E4A', '#173326'],
  plum: ['#3B1236', '#C85C86', '#FFD9C7', '#86356B', '#59214F', '#280C26'],
} as const;

export interface Scene {
  motif: keyof typeof MOTIFS;
  palette: keyof typeof SCENE_PALETTES;
}

interface Canvas {
  width: number;
  height: number;
  random: SeededRandom;
  lightColor: string;
}

/** Draws one layer of land, whose ground line is at `y`. */
type LayerPainter = (canvas: Canvas, y: number, depth: number) => string;

function repeatAcross(width: number, step: number, drawAt: (x: number) => string): string {
  return Array.from({ length: Math.ceil(width / step) + 2 }, (_, index) =>
    drawAt((index - 1) * step),
  ).join('');
}

const drawWaves: LayerPainter = ({ width, height, random }, y, depth) => {
  const step = 90 + depth * 50;
  const curves = repeatAcross(
    width,
    step,
    () => `q${step / 4} -${10 + depth * 6} ${step / 2} 0t${step / 2} 0`,
  );
  return `<path d="M-${random.generateInteger(0, step)} ${y}${curves}V${height}H-${step}z"/>`;
};

const MOTIFS = {
  lighthouse(canvas, y, depth) {
    const tower = `<g transform="translate(${canvas.width * 0.3} ${y}) scale(${canvas.height / 900})"><path d="M0-282L700-400V-190z" fill="${canvas.lightColor}" opacity=".35"/><path d="M-130 20Q0-70 130 20zM-42 0L-24-255H24L42 0zM-36-264h72v12h-72zM-28-300L0-332L28-300z"/><path d="M-19-300h38v36h-38zM-36-90h72l-3-40h-66zM-30-175h60l-3-36h-54z" fill="${canvas.lightColor}"/></g>`;
    return (depth === 2 ? tower : '') + drawWaves(canvas, y, depth);
  },
  boat(canvas, y, depth) {
    const boat = `<g transform="translate(${canvas.width * 0.38} ${y - 8}) scale(${canvas.height / 900})"><path d="M-120-42H130L90 14H-90zM-3-270h6v230h-6z"/><path d="M10-262L118-56H10zM-10-215L-96-56H-10z" fill="${canvas.lightColor}"/></g>`;
    return (depth === 2 ? boat : '') + drawWaves(canvas, y, depth);
  },
  mountains({ width, height, random }, y, depth) {
    const ridge = repeatAcross(
      width,
      230,
      (x) =>
        `L${x + random.generateInteger(70, 160)} ${y - (height * random.generateInteger(10, 24 - depth * 5)) / 100}L${x + 230} ${y}`,
    );
    return `<path d="M-230 ${y}${ridge}V${height}H-230z"/>`;
  },
  forest(canvas, y, depth) {
    const trees = repeatAcross(canvas.width, 46 + depth * 44, (x) => {
      const scale = ((canvas.random.generateInteger(6, 10) + depth * 3) * canvas.height) / 9000;
      return `<path transform="translate(${x + canvas.random.generateInteger(0, 30)} ${y + 12}) scale(${scale})" d="M0-170L28-110H14L42-58H24L54-8H-54L-24-58H-42L-14-110H-28z"/>`;
    });
    return `${trees}<rect y="${y}" width="${canvas.width}" height="${canvas.height}"/>`;
  },
  city: ({ width, height, random, lightColor }, y, depth) =>
    repeatAcross(width, 64 + depth * 18, (x) => {
      const top = y - (height * random.generateInteger(2, 17)) / 100;
      const houseWidth = 66 + depth * 18;
      const windows = [0, 1, 2, 3, 4, 5].map((index) =>
        depth > 0 && random.generateInteger(0, 2) === 0
          ? `<rect x="${x + 18 + (index % 2) * 34}" y="${top + 16 + Math.floor(index / 2) * 36}" width="13" height="19" fill="${lightColor}"/>`
          : '',
      );
      return `<path d="M${x} ${height}V${top}l${houseWidth / 2} -${random.pickElement([0, 34])}L${x + houseWidth} ${top}V${height}z"/>${windows.join('')}`;
    }),
  planet({ width, height, random, lightColor }, y, depth) {
    const stars = repeatAcross(
      width,
      14,
      (x) =>
        `<circle cx="${x}" cy="${random.generateInteger(0, Math.round(y))}" r="${random.pickElement([1, 1, 2])}" fill="${lightColor}" opacity=".7"/>`,
    );
    const ring = `<ellipse transform="translate(${width * 0.66} ${height * 0.52}) rotate(-18)" rx="${height * 0.2}" ry="${height * 0.035}" fill="none" stroke="${lightColor}" stroke-width="6" opacity=".8"/>`;
    return `${depth === 0 ? stars + ring : ''}<ellipse cx="${width * (0.2 + depth * 0.3)}" cy="${y + height * 0.5}" rx="${width * 1.1}" ry="${height * 0.5}"/>`;
  },
} satisfies Record<string, LayerPainter>;

/** Returns SVG elements for a landscape that fills `width` by `height`. */
export function drawScene({ motif, palette }: Scene, size: Omit<Canvas, 'lightColor'>): string {
  const { width, height } = size;
  const [upperSky, lowerSky, lightColor, ...layerColors] = SCENE_PALETTES[palette];
  const layers = layerColors.map(
    (color, depth) =>
      `<g fill="${color}">${MOTIFS[motif]({ ...size, lightColor }, height * (0.68 + depth * 0.09), depth)}</g>`,
  );
  return `<linearGradient id="${palette}" x2="0" y2=".75"><stop stop-color="${upperSky}"/><stop offset="1" stop-color="${lowerSky}"/></linearGradient>
<rect width="${width}" height="${height}" fill="url(#${palette})"/><circle cx="${width * 0.66}" cy="${height * 0.52}" r="${height * 0.1}" fill="${lightColor}"/>${layers.join('')}`;
}
