import type { PdfStructure } from '@endleaf/contracts/engine/pdf';
import { formatPdfPosition, type PdfPosition } from '@endleaf/contracts/engine/pdf-locator';
import type { ContentsEntry } from '@endleaf/contracts/engine/reader';
import { clampValue } from '@endleaf/contracts/geometry';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A navigation button, such as `NextPage`, on the page at `pageIndex` (ISO 32000, 12.6.4.11). */
interface NamedAction {
  action: string;
  pageIndex: number;
}

/** A destination's name, its page reference with a fit mode and coordinates, or an action. */
export type Destination = string | unknown[] | NamedAction;

interface OutlineNode {
  title: string;
  dest: Destination | null;
  items: OutlineNode[];
}

/** The fractions of the page that stay visible before and above a destination. */
const DESTINATION_MARGIN = { x: 0.01, y: 0.02 };

/** The indexes of `left` and `top` among the coordinates of each fit mode (ISO 32000, 12.3.2.2). */
const COORDINATE_INDEXES: Record<string, { left?: number; top?: number }> = {
  XYZ: { left: 0, top: 1 },
  FitH: { top: 0 },
  FitBH: { top: 0 },
  FitR: { left: 0, top: 3 },
};

/** Destinations are resolved in batches, so that a page to draw never waits for a long outline. */
const OUTLINE_BATCH_SIZE = 32;

const PAGE_ACTIONS = new Map<string, (pageIndex: number, pageCount: number) => number>([
  ['FirstPage', () => 0],
  ['PrevPage', (pageIndex) => pageIndex - 1],
  ['NextPage', (pageIndex) => pageIndex + 1],
  ['LastPage', (_, pageCount) => pageCount - 1],
]);

export function isPageAction(action: string): boolean {
  return PAGE_ACTIONS.has(action);
}

async function readExplicitDestination(
  document: PDFDocumentProxy,
  destination: Destination | null,
): Promise<unknown[] | null> {
  if (typeof destination === 'string') return document.getDestination(destination);
  if (!destination || Array.isArray(destination)) return destination;
  const { action, pageIndex } = destination;
  return [PAGE_ACTIONS.get(action)?.(pageIndex, document.numPages), { name: 'Fit' }];
}

/** Returns null for a destination that names no page of the document. */
export async function resolveDestination(
  document: PDFDocumentProxy,
  destination: Destination | null,
): Promise<PdfPosition | null> {
  try {
    const parts = await readExplicitDestination(document, destination);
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
      y: clampValue(y / viewport.height - DESTINATION_MARGIN.y, 0, 1),
      x: left ? clampValue(x / viewport.width - DESTINATION_MARGIN.x, 0, 1) : undefined,
    };
  } catch {
    return null;
  }
}

function listOutlineNodes(nodes: OutlineNode[]): OutlineNode[] {
  return nodes.flatMap((node) => [node, ...listOutlineNodes(node.items)]);
}

function flattenOutline(
  nodes: OutlineNode[],
  positions: Map<OutlineNode, PdfPosition | null>,
  depth: number,
): ContentsEntry[] {
  return nodes.flatMap((node) => {
    const position = positions.get(node);
    const children = flattenOutline(node.items, positions, depth + 1);
    // A heading without a destination opens its first child.
    const target = position
      ? { locator: formatPdfPosition(position), pageIndex: position.pageIndex }
      : children[0];
    const label = node.title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    return target && label !== '' ? [{ ...target, label, depth }, ...children] : children;
  });
}

async function resolveOutline(
  document: PDFDocumentProxy,
  rootNodes: OutlineNode[],
): Promise<ContentsEntry[]> {
  const pendingNodes = listOutlineNodes(rootNodes);
  const positions = new Map<OutlineNode, PdfPosition | null>();
  while (pendingNodes.length > 0) {
    await Promise.all(
      pendingNodes
        .splice(0, OUTLINE_BATCH_SIZE)
        .map(async (node) => positions.set(node, await resolveDestination(document, node.dest))),
    );
  }
  return flattenOutline(rootNodes, positions, 0);
}

export async function readPdfStructure(document: PDFDocumentProxy): Promise<PdfStructure> {
  const [nodes, printedLabels] = await Promise.all([
    document.getOutline() as Promise<OutlineNode[] | null>,
    document.getPageLabels(),
  ]);
  const labels = printedLabels?.map((label, index) => label.trim() || String(index + 1));
  return {
    outline: await resolveOutline(document, nodes ?? []),
    pageLabels: labels?.some((label, index) => label !== String(index + 1)) ? labels : null,
  };
}
