import { readerLocationSchema } from '@endleaf/contracts/engine/reader';
import { z } from 'zod';
import { definePreferenceGroup } from '../../shared/services/preferences/preference-group';

export const readerPreferences = definePreferenceGroup({
  name: 'reader',
  schema: z.object({
    /** Set per item. */
    readsPdfAsComic: z.boolean().catch(false),
    hasOpenedControls: z.boolean().catch(false),
  }),
});

const returnPointSchema = readerLocationSchema.pick({
  locator: true,
  percent: true,
  pageIndex: true,
});
export type ReturnPoint = z.infer<typeof returnPointSchema>;

/** Set per item. `returnPoint` applies only while `savedLocator` is the stored position. */
export const returnPointPreferences = definePreferenceGroup({
  name: 'returnPoint',
  schema: z.object({
    returnPoint: returnPointSchema.nullable().catch(null),
    savedLocator: z.string().nullable().catch(null),
  }),
});
