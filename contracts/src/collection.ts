import { z } from 'zod';
import { ITEM_KINDS } from './metadata';
import { timestampSchema } from './primitives';

export const FACETS = ['author', 'series', 'genre', 'tag'] as const;
export type Facet = (typeof FACETS)[number];

const facetSchema = z.enum(FACETS);
const kindSchema = z.enum(ITEM_KINDS);
const labelSchema = z.string().trim().min(1);

export const ruleSchema = z.union([
  z.object({ field: z.literal('type'), op: z.enum(['is', 'isNot']), value: kindSchema }),
  z.object({
    field: z.literal('type'),
    op: z.literal('isAnyOf'),
    value: z.array(kindSchema).min(1),
  }),
  z.object({ field: facetSchema, op: z.enum(['is', 'isNot', 'contains']), value: labelSchema }),
  z.object({ field: facetSchema, op: z.literal('isAnyOf'), value: z.array(labelSchema).min(1) }),
  z.object({ field: z.literal('unread'), op: z.literal('is'), value: z.boolean() }),
  z.object({
    field: z.literal('added'),
    op: z.literal('withinDays'),
    value: z.number().int().min(1).max(36_500),
  }),
]);
export type Rule = z.infer<typeof ruleSchema>;

export const MAX_COLLECTION_NAME_LENGTH = 60;
export const collectionNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine((name) => [...name].length <= MAX_COLLECTION_NAME_LENGTH);

/** A collection that the user made. Automatic collections are derived on each device. */
export const collectionRecordSchema = z.object({
  id: z.uuid(),
  name: collectionNameSchema,
  smart: z.boolean(),
  rules: z.array(ruleSchema),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type CollectionRecord = z.infer<typeof collectionRecordSchema>;

/** One element of a manual collection's `itemIds`. */
export const collectionMembershipSchema = z.object({
  collectionId: z.uuid(),
  itemId: z.uuid(),
  sortOrder: z.number(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
export type CollectionMembership = z.infer<typeof collectionMembershipSchema>;

/** The user's changes to an author, series or genre, and to its automatic collection. */
export const facetOverrideSchema = z.object({
  facet: facetSchema,
  /** The normalised label that the override applies to. */
  key: z.string(),
  /** The label that replaces it on every item, present and future. */
  replacementLabel: z.string().nullable(),
  labelUpdatedAt: timestampSchema,
  isHidden: z.boolean(),
  hiddenUpdatedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type FacetOverride = z.infer<typeof facetOverrideSchema>;
