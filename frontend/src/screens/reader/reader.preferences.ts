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
