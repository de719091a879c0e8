import { z } from 'zod';

/** A rectangle in density-independent pixels, relative to the top left of the reader. */
export const viewRectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type ViewRect = z.infer<typeof viewRectSchema>;

export const readerLocationSchema = z.object({
  locator: z.string(),
  /** 0 to 100. */
  percent: z.number(),
  /** The chapter title, or an empty string. */
  sectionLabel: z.string(),
  /** The index of the current entry in the table of contents. */
  contentsIndex: z.number().optional(),
  /** Present for formats with fixed pages. */
  pageIndex: z.number().optional(),
  /** The first words on screen, which label a bookmark. */
  excerpt: z.string().optional(),
  minutesLeftInSection: z.number().optional(),
  minutesLeftInItem: z.number().optional(),
  visibleBookmarkLocators: z.array(z.string()),
  /** Whether the end of the item is on screen. */
  isAtEnd: z.boolean(),
});
export type ReaderLocation = z.infer<typeof readerLocationSchema>;

export const locationChangeSchema = z.object({
  location: readerLocationSchema,
  /**
   * `layout` covers opening, rotating and reflowing, and is never saved. `turn` is saved at once
   * and `scroll` after an idle period. `jump` (a `goTo` command) and `link` (a link in the page) are
   * saved at once and offer a way back.
   */
  cause: z.enum(['layout', 'turn', 'scroll', 'jump', 'link']),
});
export type LocationChange = z.infer<typeof locationChangeSchema>;

/** One entry of a table of contents that is flattened in document order. */
export const contentsEntrySchema = z.object({
  label: z.string(),
  locator: z.string(),
  depth: z.number(),
  pageIndex: z.number().optional(),
});
export type ContentsEntry = z.infer<typeof contentsEntrySchema>;

export const textSelectionSchema = z.object({
  locator: z.string(),
  quote: z.string(),
  /** The position of the selection's start. It orders annotations, also within one page. */
  percent: z.number(),
  sectionLabel: z.string(),
  rect: viewRectSchema,
  /** Present when the selection can grow across a page break, which its handles cannot cross. */
  extension: z.enum(['nextPage', 'nextSentence']).optional(),
});
export type TextSelection = z.infer<typeof textSelectionSchema>;

export const searchMatchSchema = z.object({
  locator: z.string(),
  sectionLabel: z.string(),
  pageIndex: z.number().optional(),
  textBefore: z.string(),
  matchedText: z.string(),
  textAfter: z.string(),
});
export type SearchMatch = z.infer<typeof searchMatchSchema>;

export const highlightMarkSchema = z.object({
  id: z.string(),
  locator: z.string(),
  /** In the form `#RRGGBB`. */
  color: z.string(),
  hasNote: z.boolean(),
});
export type HighlightMark = z.infer<typeof highlightMarkSchema>;

/** The methods that the book and PDF documents both have. */
export const readerMethods = {
  turnPage: { parameters: z.object({ step: z.literal([-1, 1]) }), result: z.void() },
  clearSelection: { parameters: z.object({}), result: z.void() },
  /** Replaces the previous search, and resolves after its last matches. An empty query has none. */
  searchText: {
    parameters: z.object({ searchId: z.number(), query: z.string() }),
    result: z.void(),
  },
  /** A document that does not answer is hung. The PDF document also waits for its worker. */
  checkLiveness: { parameters: z.object({}), result: z.void() },
};
