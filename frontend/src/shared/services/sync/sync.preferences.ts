import { z } from 'zod';
import { definePreferenceGroup } from '../preferences/preference-group';

export const syncPreferences = definePreferenceGroup({
  name: 'sync',
  schema: z.object({
    /** Has no effect without a paid plan. */
    isEnabled: z.boolean().catch(true),
    allowsMeteredUploads: z.boolean().catch(false),
  }),
});
