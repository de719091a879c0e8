import { BOOK_FLOWS, BOOK_FONTS } from '@endleaf/contracts/engine/book';
import { z } from 'zod';
import { definePreferenceGroup } from '../../services/preferences/preference-group';
import { PAGE_THEME_NAMES } from '../../theme/palettes';

export const FONT_SIZE_RANGE = { min: 12, max: 32 } as const;
export const LINE_SPACINGS = ['tight', 'normal', 'relaxed', 'loose'] as const;
export const MARGINS = ['narrow', 'normal', 'wide'] as const;

export const bookPreferences = definePreferenceGroup({
  name: 'book',
  schema: z.object({
    /** Null until the user chooses one. */
    theme: z.enum(PAGE_THEME_NAMES).nullable().catch(null),
    flow: z.enum(BOOK_FLOWS).catch('paginated'),
    font: z.enum(BOOK_FONTS).catch('publisher'),
    fontSize: z.number().min(FONT_SIZE_RANGE.min).max(FONT_SIZE_RANGE.max).catch(18),
    lineSpacing: z.enum(LINE_SPACINGS).catch('normal'),
    margin: z.enum(MARGINS).catch('normal'),
    isJustified: z.boolean().catch(false),
  }),
});
