import { clampValue } from '@endleaf/contracts/geometry';
import { createSeededRandom } from '../file-builders/seeded-random';
import { drawScene, type Scene } from './draw-scene';
import { drawTextLines, renderJpeg, wrapText } from './render-svg';

const PAGE_SIZE = { width: 1200, height: 1800 };
const MARGIN = 54;
const GUTTER = 28;

/** Each layout lists its rows, and each row the width fractions of its panels. */
const LAYOUTS = [
  [[1], [0.5, 0.5], [0.33, 0.33, 0.34]],
  [
    [0.4, 0.6],
    [0.6, 0.4],
    [0.5, 0.5],
  ],
  [[0.34, 0.33, 0.33], [1], [0.42, 0.58]],
];
export const PANELS_PER_PAGE = 6;

const OUTLINE = 'stroke="#1A1326" stroke-width="5" stroke-linejoin="round" stroke-linecap="round"';

export function drawRobot(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" ${OUTLINE}><path d="M-20-40V0h-14M20-40V0h14M0-190v-24" fill="none" stroke-width="9"/><circle cy="-220" r="9" fill="#F2594B"/><rect x="-44" y="-124" width="88" height="88" rx="14" fill="#8FB8C9"/><rect x="-52" y="-194" width="104" height="68" rx="20" fill="#C6DEE6"/><circle cx="-18" cy="-164" r="8" fill="#1A1326"/><circle cx="22" cy="-164" r="8" fill="#1A1326"/><path d="M-10-143q12 8 24 0" fill="none"/><rect x="6" y="-108" width="70" height="54" fill="#E3A857"/><path d="M41-108v54M-40-100q10 34 46 26" fill="none"/></g>`;
}

export function drawMoth(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(-12)" ${OUTLINE}><path d="M0 0C-70-70-96 10-36 14C-66 52-14 60 0 16C14 60 66 52 36 14C96 10 70-70 0 0z" fill="#FBE7B5"/><ellipse cy="10" rx="12" ry="30" fill="#C98F5A"/><circle cy="-24" r="17" fill="#FFF8E6"/><path d="M-6-26v2M6-26v2M-6-40q-6-18-20-20M6-40q6-18 20-20" fill="none"/></g>`;
}

function drawBalloon(text: string, panelWidth: number, speakerX: number): string {
  const lines = wrapText(text.toUpperCase(), panelWidth < 450 ? 16 : 22);
  const width = Math.max(...lines.map((line) => line.length), 6) * 16 + 48;
  const height = lines.length * 29 + 36;
  const x = clampValue(speakerX, width / 2 + 16, panelWidth - width / 2 - 16);
  const tailX = (x + speakerX) / 2;
  return `<rect x="${x - width / 2}" y="22" width="${width}" height="${height}" rx="32" fill="white" ${OUTLINE}/><path d="M${tailX - 16} ${height + 19}L${speakerX} ${height + 62}L${tailX + 16} ${height + 19}" fill="white" ${OUTLINE}/>${drawTextLines(lines, { x, y: 63, fontSize: 25, attributes: 'font-family="Roboto, Helvetica, Arial, sans-serif" font-weight="bold"' })}`;
}

function drawPanel({
  scene,
  text,
  isRobotSpeaking,
  width,
  height,
}: {
  scene: Scene;
  text: string;
  isRobotSpeaking: boolean;
  width: number;
  height: number;
}): string {
  const isCloseUp = width < 450;
  const robotX = isCloseUp ? width * 0.46 : width * 0.52;
  const mothX = isCloseUp ? width * 0.5 : width * 0.82;
  return [
    drawScene(scene, { width, height, random: createSeededRandom(text) }),
    !isCloseUp || isRobotSpeaking
      ? drawRobot(robotX, height + (isCloseUp ? 50 : -22), isCloseUp ? 1.6 : 1.15)
      : '',
    !isCloseUp || !isRobotSpeaking ? drawMoth(mothX, height * 0.62, isCloseUp ? 1.7 : 0.9) : '',
    drawBalloon(text, width, isRobotSpeaking ? robotX : mothX),
    `<rect width="${width}" height="${height}" fill="none" stroke="#1A1326" stroke-width="12"/>`,
  ].join('');
}

export function renderComicPage({
  scene,
  script,
  pageIndex,
  isRightToLeft,
}: {
  scene: Scene;
  script: readonly string[];
  pageIndex: number;
  isRightToLeft: boolean;
}): Promise<Buffer> {
  const rows = LAYOUTS[pageIndex % LAYOUTS.length] ?? [];
  const height = (PAGE_SIZE.height - 2 * MARGIN - (rows.length - 1) * GUTTER) / rows.length;
  let lineIndex = pageIndex * PANELS_PER_PAGE;
  const panels = rows.flatMap((fractions, rowIndex) => {
    let offset = MARGIN;
    return fractions.map((fraction) => {
      const width = (PAGE_SIZE.width - 2 * MARGIN - (fractions.length - 1) * GUTTER) * fraction;
      const x = isRightToLeft ? PAGE_SIZE.width - offset - width : offset;
      const content = drawPanel({
        scene,
        text: script[lineIndex] ?? '',
        isRobotSpeaking: lineIndex % 2 === 0,
        width,
        height,
      });
      offset += width + GUTTER;
      lineIndex += 1;
      return `<svg x="${x}" y="${MARGIN + rowIndex * (height + GUTTER)}" width="${width}" height="${height}">${content}</svg>`;
    });
  });
  return renderJpeg(panels.join(''), PAGE_SIZE);
}
