import type { PdfStructure } from '@endleaf/contracts/engine/pdf';
import { formatPdfPosition, type PdfPosition } from '@endleaf/contracts/engine/pdf-locator';
import type { ContentsEntry } from '@endleaf/contracts/engine/reader';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { clampValue } from './geometry';

/** A destination's name, or its page reference, fit mode and coordinates. */
export type Destination = string | unknown[];

interface OutlineNode {
  title: string;
  dest: Destination | null;
  items: OutlineNode[];
}

/** The fraction of the page that stays visible above and before a destination. */
const DESTINATION_MARGIN = 0.02;

/** The indexes of `left` and `top` among the coordinates of each fit mode (ISO 32000, 12.3.2.2). */
const COORDINATE_INDEXES: Record<string, { left?: number; top?: number }> = {
  XYZ: { left: 0, top: 1 },
  FitH: { top: 0 },
  FitBH: { top: 0 },
  FitR: { left: 0, top: 3 },
};

/** Returns null for a destination that names no page of the document. */
export async function resolveDestination(
  document: PDFDocumentProxy,
  destination: Destination | null,
): Promise<PdfPosition | null> {
  try {
    const parts =
      typeof destination === 'string' ? await document.getDestination(destination) : destination;
    if (!parts) return null;
    const [reference, mode, ...coordinates] = parts as [
      number | { num: number; gen: number },
      { name: string },
      ...(number | null)[],
    ];
    const pageIndex =
      typeof reference === 'number' ? reference : await document.getPageIndex(reference);
    const page = await document.getPage(pageIndex + 1);
    const viewport = page.getViewport({ scale: 1 });
    const [cornerX, cornerY] = viewport.convertToPdfPoint(0, 0) as [number, number];
    const left = coordinates[COORDINATE_INDEXES[mode.name]?.left ?? -1];
    const top = coordinates[COORDINATE_INDEXES[mode.name]?.top ?? -1];
    const [x = 0, y = 0] = viewport.convertToViewportPoint(left ?? cornerX, top ?? cornerY);
    return {
      pageIndex,
      y: clampValue(y / viewport.height - DESTINATION_MARGIN, 0, 1),
      x: left ? clampValue(x / viewport.width - DESTINATION_MARGIN, 0, 1) : undefined,
    };
  } catch {
    return null;
  }
}

async function flattenOutline(
  document: PDFDocumentProxy,
  nodes: OutlineNode[],
  depth: number,
): Promise<ContentsEntry[]> {
  const branches = nodes.map(async ({ title, dest, items }) => {
    const position = await resolveDestination(document, dest);
    const children = await flattenOutline(document, items, depth + 1);
    // A heading without a destination opens its first child.
    const target = position
      ? { locator: formatPdfPosition(position), pageIndex: position.pageIndex }
      : children[0];
    const label = title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    return target && label !== '' ? [{ ...target, label, depth }, ...children] : children;
  });
  return (await Promise.all(branches)).flat();
}

export async function readPdfStructure(document: PDFDocumentProxy): Promise<PdfStructure> {
  const [nodes, printedLabels] = await Promise.all([
    document.getOutline() as Promise<OutlineNode[] | null>,
    document.getPageLabels(),
  ]);
  const labels = printedLabels?.map((label, index) => label.trim() || String(index + 1));
  return {
    outline: await flattenOutline(document, nodes ?? [], 0),
    pageLabels: labels?.some((label, index) => label !== String(index + 1)) ? labels : null,
  };
}
