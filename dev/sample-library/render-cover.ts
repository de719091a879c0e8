import { createSeededRandom } from '../file-builders/seeded-random';
import { drawScene, type Scene } from './draw-scene';
import { drawTextLines, renderJpeg, wrapText } from './render-svg';

const SIZE = { width: 600, height: 900 };
const SANS_SERIF = 'font-family="Roboto, Helvetica, Arial, sans-serif"';
const TITLE_STYLES = {
  serif: 'font-family="Noto Serif, Georgia, serif" font-weight="bold" fill="#FFFBF0"',
  sans: `${SANS_SERIF} fill="#FFFFFF"`,
  comic: `${SANS_SERIF} font-weight="900" font-style="italic" fill="#FFD84A" stroke="#1A1326" stroke-width="12" stroke-linejoin="round" paint-order="stroke"`,
};

export function renderCover({
  title,
  caption,
  scene,
  titleStyle,
  foreground = '',
}: {
  title: string;
  caption: string;
  scene: Scene;
  titleStyle: keyof typeof TITLE_STYLES;
  foreground?: string;
}): Promise<Buffer> {
  const isComic = titleStyle === 'comic';
  return renderJpeg(
    [
      drawScene(scene, { ...SIZE, random: createSeededRandom(title + caption) }),
      foreground,
      drawTextLines(wrapText(title, isComic ? 9 : 13), {
        x: 300,
        y: 140,
        fontSize: isComic ? 100 : 68,
        attributes: TITLE_STYLES[titleStyle],
      }),
      drawTextLines([caption.toUpperCase()], {
        x: 300,
        y: 856,
        fontSize: 24,
        attributes: `${SANS_SERIF} letter-spacing="4" fill="#FFFBF0"`,
      }),
    ].join(''),
    SIZE,
  );
}
