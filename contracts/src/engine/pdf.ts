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

export const PDF_LAYOUTS = ['continuous', 'singlePage'] as const;

const pdfAppearanceSchema = z.object({
  layout: z.enum(PDF_LAYOUTS),
  cropsMargins: z.boolean(),
  /** The `#rrggbb` colours that replace white and black. Null keeps the file's own colours. */
  pageTheme: z.object({ paper: z.string(), ink: z.string(), isDark: z.boolean() }).nullable(),
  /** The colour around the pages. */
  backgroundColor: z.string(),
});
export type PdfAppearance = z.infer<typeof pdfAppearanceSchema>;
export type PdfPageTheme = NonNullable<PdfAppearance['pageTheme']>;

export const pdfStructureSchema = z.object({
  outline: z.array(contentsEntrySchema),
  /** Null when the printed labels equal the page numbers. */
  pageLabels: z.array(z.string()).nullable(),
});
export type PdfStructure = z.infer<typeof pdfStructureSchema>;

const pdfViewportChangeSchema = z.object({
  cause: locationChangeSchema.shape.cause,
  locator: z.string(),
  pageCount: z.number().int().positive(),
  /** Pages from the start of the document: 2.5 is the middle of page 3. */
  progress: z.number(),
  isAtEnd: z.boolean(),
  excerpt: z.string().optional(),
});
export type PdfViewportChange = z.infer<typeof pdfViewportChangeSchema>;

const pdfSelectionSchema = textSelectionSchema.pick({ locator: true, quote: true, rect: true });
export type PdfSelection = z.infer<typeof pdfSelectionSchema>;

const pdfMatchSchema = searchMatchSchema.omit({ sectionLabel: true, pageIndex: true });
export type PdfMatch = z.infer<typeof pdfMatchSchema>;

const pdfLabelsSchema = z.object({ pageFailed: z.string(), internalLink: z.string() });
export type PdfLabels = z.infer<typeof pdfLabelsSchema>;

const noParameters = z.object({});

export const pdfContract = {
  name: 'pdf',
  methods: {
    openDocument: {
      parameters: z.object({
        file: engineFileSchema,
        password: z.string().optional(),
        locator: z.string(),
        zoom: z.number(),
        appearance: pdfAppearanceSchema,
        labels: pdfLabelsSchema,
      }),
      result: z.void(),
    },
    readStructure: { parameters: noParameters, result: pdfStructureSchema },
    setAppearance: { parameters: pdfAppearanceSchema, result: z.void() },
    setHighlights: { parameters: z.array(highlightMarkSchema), result: z.void() },
    goTo: { parameters: z.object({ locator: z.string() }), result: z.void() },
    ...readerMethods,
  },
  events: {
    viewportChanged: pdfViewportChangeSchema,
    zoomChanged: z.number().positive(),
    tapped: z.null(),
    endReached: z.null(),
    selectionChanged: pdfSelectionSchema.nullable(),
    highlightPressed: z.object({ annotationId: z.string(), rect: viewRectSchema }),
    externalLinkPressed: z.string(),
    matchesFound: z.object({ searchId: z.number(), matches: z.array(pdfMatchSchema) }),
  },
} satisfies DocumentContract;
export type PdfContract = typeof pdfContract;
