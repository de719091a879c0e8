import { z } from 'zod';
import { definePreferenceGroup } from './preference-group';

export const THEME_CHOICES = ['dark', 'black', 'light', 'system'] as const;

export const generalPreferences = definePreferenceGroup({
  name: 'general',
  schema: z.object({
    theme: z.enum(THEME_CHOICES).catch('dark'),
    isOrganizingEnabled: z.boolean().catch(true),
  }),
});

/** Settings that apply to every reading mode. */
export const displayPreferences = definePreferenceGroup({
  name: 'display',
  schema: z.object({
    keepsScreenAwake: z.boolean().catch(true),
    isFullScreen: z.boolean().catch(true),
  }),
});
