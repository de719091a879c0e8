import type { PdfAppearance } from '@endleaf/contracts/engine/pdf';
import type { Rect, Size } from '@endleaf/contracts/geometry';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getBoundingRect, intersectRects, UNIT_RECT } from '../geometry';
import type { PdfSource } from '../pdf-source';
import { findCropRect, isPhotograph } from '../pixels/page-content';
import { createCanvas, getCanvasContext, releaseCanvas } from './dom';

/** `size` is in points. The rectangles are fractions of it. */
export interface PageGeometry {
  size: Size;
  crop: Rect;
  /** The areas that keep their colours in the dark theme. */
  photographs: Rect[];
}

/** Stands in for a page whose own size cannot be read. */
const A4_GEOMETRY: PageGeometry = {
  size: { width: 595, height: 842 },
  crop: UNIT_RECT,
  photographs: [],
};

const PROBE_PIXELS = 160_000;

const probeResults = new WeakMap<PDFPageProxy, PageGeometry>();

/** Returns the displayed height of a page divided by its displayed width. */
export function getHeightRatio({ size, crop }: PageGeometry): number {
  return (size.height * crop.height) / (size.width * crop.width);
}

/** pdf.js records three corners of each image, in fractions of the canvas. */
function listImageRects(coordinates: ArrayLike<number> | null): Rect[] {
  const values = Array.from(coordinates ?? []);
  return Array.from({ length: values.length / 6 }, (_, imageIndex) => {
    const corners = [0, 2, 4].map((offset) => ({
      x: values[imageIndex * 6 + offset] ?? 0,
      y: values[imageIndex * 6 + offset + 1] ?? 0,
    }));
    return intersectRects(getBoundingRect(corners), UNIT_RECT) ?? [];
  }).flat();
}

async function probePage(page: PDFPageProxy, size: Size): Promise<PageGeometry> {
  const viewport = page.getViewport({
    scale: Math.sqrt(PROBE_PIXELS / (size.width * size.height)),
  });
  const canvas = createCanvas(viewport);
  try {
    await page.render({ canvas, viewport, recordImages: true }).promise;
    const pixels = getCanvasContext(canvas).getImageData(0, 0, canvas.width, canvas.height);
    const photographs = listImageRects(page.imageCoordinates).filter((rect) =>
      isPhotograph(pixels, rect),
    );
    return { size, crop: findCropRect(pixels), photographs };
  } finally {
    releaseCanvas(canvas);
  }
}

/** Renders a small probe of the page if `appearance` depends on the page's content. */
export async function measurePage(
  page: PDFPageProxy,
  { cropsMargins, pageTheme }: PdfAppearance,
): Promise<PageGeometry> {
  const { width, height } = page.getViewport({ scale: 1 });
  const size = { width, height };
  if (!cropsMargins && !pageTheme?.isDark) return { size, crop: UNIT_RECT, photographs: [] };
  const probe = probeResults.get(page) ?? (await probePage(page, size));
  probeResults.set(page, probe);
  return {
    size,
    crop: cropsMargins ? probe.crop : UNIT_RECT,
    photographs: pageTheme?.isDark ? probe.photographs : [],
  };
}

export function estimateGeometry(
  source: PdfSource,
  pageIndex: number,
  appearance: PdfAppearance,
): Promise<PageGeometry> {
  return source
    .readPage(pageIndex, (page) => measurePage(page, appearance))
    .catch(() => A4_GEOMETRY);
}
