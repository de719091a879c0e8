import { z } from 'zod';
import { LIBRARY_SORTS } from '../../domain/library/library-query';
import { definePreferenceGroup } from '../preferences/preference-group';

const ITEM_LAYOUTS = ['grid', 'list'] as const;
export type ItemLayout = (typeof ITEM_LAYOUTS)[number];

export const libraryPreferences = definePreferenceGroup({
  name: 'library',
  schema: z.object({
    layout: z.enum(ITEM_LAYOUTS).catch('grid'),
    sort: z.enum(LIBRARY_SORTS).catch('recent'),
    isGroupedBySeries: z.boolean().catch(false),
  }),
});
