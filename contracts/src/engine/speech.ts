import { z } from 'zod';
import { bookSourceSchema, bookTargetSchema } from './book';
import { contentsEntrySchema } from './reader';
import type { DocumentContract } from './rpc';

/** An offset in the text of one section of a book. */
const textPositionSchema = z.object({ sectionIndex: z.number(), charOffset: z.number() });
export type TextPosition = z.infer<typeof textPositionSchema>;

const sentenceSchema = z.object({
  /** Without ruby text and footnote markers. It is never longer than its span in the section. */
  text: z.string(),
  charOffset: z.number(),
  locator: z.string(),
  percent: z.number(),
  contentsIndex: z.number().optional(),
});
export type Sentence = z.infer<typeof sentenceSchema>;

/** A hidden document that splits a book into speakable sentences. */
export const speechContract = {
  name: 'speech',
  methods: {
    openBook: {
      parameters: z.object({ source: bookSourceSchema }),
      result: z.object({
        sectionCount: z.number(),
        contents: z.array(contentsEntrySchema),
        language: z.string().optional(),
      }),
    },
    findPosition: {
      parameters: bookTargetSchema,
      result: textPositionSchema,
    },
    listSentences: {
      parameters: z.object({ sectionIndex: z.number() }),
      result: z.array(sentenceSchema),
    },
  },
  events: {},
} satisfies DocumentContract;
export type SpeechContract = typeof speechContract;
