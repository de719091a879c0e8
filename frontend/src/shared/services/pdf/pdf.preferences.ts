import { PDF_LAYOUTS } from '@endleaf/contracts/engine/pdf';
import { z } from 'zod';
import { PAGE_THEME_NAMES } from '../../theme/palettes';
import { definePreferenceGroup } from '../preferences/preference-group';

export const pdfPreferences = definePreferenceGroup({
  name: 'pdf',
  schema: z.object({
    layout: z.enum(PDF_LAYOUTS).catch('continuous'),
    /** `light` keeps the file's own colours. */
    theme: z.enum(PAGE_THEME_NAMES).catch('light'),
    cropsMargins: z.boolean().catch(false),
  }),
});

/** Always scoped to one item. */
export const pdfZoomPreferences = definePreferenceGroup({
  name: 'pdfZoom',
  schema: z.object({ zoom: z.number().min(1).catch(1) }),
});
