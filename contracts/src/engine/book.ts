import { z } from 'zod';
import {
  contentsEntrySchema,
  highlightMarkSchema,
  locationChangeSchema,
  readerMethods,
  searchMatchSchema,
  textSelectionSchema,
  viewRectSchema,
} from './reader';
import { type DocumentContract, engineFileSchema } from './rpc';

export const BOOK_FLOWS = ['paginated', 'scrolled'] as const;
export const BOOK_FONTS = ['publisher', 'serif', 'sans', 'dyslexic'] as const;
export type BookFont = (typeof BOOK_FONTS)[number];

export const bookSourceSchema = z.object({
  file: engineFileSchema,
  format: z.enum(['epub', 'txt']),
  /** TXT: the `TextDecoder` label that the import detected. */
  encoding: z.string().optional(),
  /** A BCP 47 tag for files that declare none. It selects hyphenation patterns and CJK glyphs. */
  language: z.string().optional(),
});
export type BookSource = z.infer<typeof bookSourceSchema>;

const fileRangeSchema = z.object({ offset: z.number(), base64: z.string() });
export type FileRange = z.infer<typeof fileRangeSchema>;

const bookAppearanceSchema = z.object({
  flow: z.enum(BOOK_FLOWS),
  font: z.enum(BOOK_FONTS),
  /** In density-independent pixels, like `margin` and `insets`. */
  fontSize: z.number(),
  /** A multiple of the font size. */
  lineHeight: z.number(),
  margin: z.number(),
  isJustified: z.boolean(),
  theme: z.enum(['light', 'sepia', 'dark']),
  colors: z.object({ background: z.string(), text: z.string(), link: z.string() }),
  /** The edges that system bars and the status line cover. */
  insets: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
});
export type BookAppearance = z.infer<typeof bookAppearanceSchema>;

const bookMarksSchema = z.object({
  highlights: z.array(highlightMarkSchema),
  bookmarkLocators: z.array(z.string()).readonly(),
});
export type BookMarks = z.infer<typeof bookMarksSchema>;

const bookLabelsSchema = z.object({
  section: z.string(),
  damagedSection: z.string(),
  imageViewer: z.string(),
  closeImage: z.string(),
});
export type BookLabels = z.infer<typeof bookLabelsSchema>;

const textRunSchema = z.object({ text: z.string(), isItalic: z.boolean(), isBold: z.boolean() });
export type TextRun = z.infer<typeof textRunSchema>;

const footnoteSchema = z.object({
  locator: z.string(),
  paragraphs: z.array(z.array(textRunSchema)),
});
export type Footnote = z.infer<typeof footnoteSchema>;

export const bookTargetSchema = z.union([
  z.object({ locator: z.string() }),
  z.object({ percent: z.number() }),
]);
export type BookTarget = z.infer<typeof bookTargetSchema>;

const emptySchema = z.object({});

/** The document that shows EPUB and TXT files. */
export const bookContract = {
  name: 'book',
  methods: {
    /** Resolves once the page at `locator` is on screen. */
    openBook: {
      parameters: z.object({
        source: bookSourceSchema,
        /** Parts of the file that the app has already read. */
        openingRanges: z.array(fileRangeSchema),
        locator: z.string().nullable(),
        appearance: bookAppearanceSchema,
        marks: bookMarksSchema,
        labels: bookLabelsSchema,
      }),
      result: z.object({
        contents: z.array(contentsEntrySchema),
        isRightToLeft: z.boolean(),
        location: locationChangeSchema.shape.location,
      }),
    },
    setAppearance: { parameters: bookAppearanceSchema, result: z.void() },
    setMarks: { parameters: bookMarksSchema, result: z.void() },
    goTo: { parameters: bookTargetSchema, result: z.void() },
    ...readerMethods,
    /** Extends the selection to the next sentence end, and turns the page when that is needed. */
    extendSelection: { parameters: emptySchema, result: z.void() },
    endSearch: { parameters: z.object({ searchId: z.number() }), result: z.void() },
    closeImage: { parameters: emptySchema, result: z.void() },
  },
  events: {
    locationChange: locationChangeSchema,
    toggleBars: emptySchema,
    endReached: emptySchema,
    selectionChange: textSelectionSchema.nullable(),
    annotationPress: z.object({ annotationId: z.string(), rect: viewRectSchema }),
    externalLink: z.object({ url: z.string() }),
    footnote: footnoteSchema,
    searchMatches: z.object({ searchId: z.number(), matches: z.array(searchMatchSchema) }),
    imageViewerChange: z.object({ isOpen: z.boolean() }),
  },
} satisfies DocumentContract;
export type BookContract = typeof bookContract;
