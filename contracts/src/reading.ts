import { z } from 'zod';
import { timestampSchema } from './primitives';

const percentSchema = z.number().min(0).max(100);

export const readingPositionSchema = z.object({
  itemId: z.uuid(),
  /** Opaque outside the reading mode that produced it. docs/architecture.md lists the forms. */
  locator: z.string(),
  percent: percentSchema,
  updatedAt: timestampSchema,
  deviceId: z.string(),
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export const READ_STATUSES = ['unread', 'reading', 'finished'] as const;
export type ReadStatus = (typeof READ_STATUSES)[number];

export const readStatusRecordSchema = z.object({
  itemId: z.uuid(),
  status: z.enum(READ_STATUSES),
  updatedAt: timestampSchema,
});
export type ReadStatusRecord = z.infer<typeof readStatusRecordSchema>;

export const ANNOTATION_COLOURS = ['yellow', 'green', 'blue', 'pink'] as const;
export type AnnotationColour = (typeof ANNOTATION_COLOURS)[number];

const anchoredRecordSchema = z.object({
  id: z.uuid(),
  itemId: z.uuid(),
  locator: z.string(),
  /** Position of `locator` in the item. It gives the reading order without parsing the locator. */
  percent: percentSchema,
  /** The chapter title or page label at `locator`. */
  sectionLabel: z.string(),
  quote: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** A tombstone keeps no quote, label or note text. */
  deleted: z.boolean(),
});

export const bookmarkSchema = anchoredRecordSchema;
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const annotationSchema = anchoredRecordSchema.extend({
  kind: z.enum(['highlight', 'note']),
  noteText: z.string().nullable(),
  colour: z.enum(ANNOTATION_COLOURS),
  /** The note and the colour merge separately, so that a recolouring cannot erase a note. */
  noteUpdatedAt: timestampSchema,
  colourUpdatedAt: timestampSchema,
});
export type Annotation = z.infer<typeof annotationSchema>;
