import { z } from 'zod';
import type { Item } from '../../domain/item';
import { definePreferenceGroup } from '../preferences/preference-group';

export const COMIC_VIEW_MODES = ['page', 'guided', 'strip'] as const;
export const COMIC_PAGE_FITS = ['screen', 'width'] as const;

const schema = z.object({
  viewMode: z.enum(COMIC_VIEW_MODES).catch('page'),
  pageFit: z.enum(COMIC_PAGE_FITS).catch('screen'),
  showsSpreads: z.boolean().catch(true),
  /** The app default, for comics that declare no direction. */
  defaultsToRightToLeft: z.boolean().catch(false),
  /** The user's choice for one series. */
  isRightToLeft: z.boolean().nullable().catch(null),
});
type ComicPreferences = z.infer<typeof schema>;

export const comicPreferences = definePreferenceGroup({ name: 'comic', schema });

export interface ComicSettings extends Pick<
  ComicPreferences,
  'viewMode' | 'pageFit' | 'showsSpreads'
> {
  isRightToLeft: boolean;
}

/** All items of a series share their settings. */
export function getComicScope({ id, seriesKey }: Pick<Item, 'id' | 'seriesKey'>): string {
  return seriesKey === null ? id : `series:${seriesKey}`;
}

export function resolveComicSettings(
  { isRightToLeft, defaultsToRightToLeft, ...preferences }: ComicPreferences,
  declaresRightToLeft: boolean | undefined,
): ComicSettings {
  return {
    ...preferences,
    isRightToLeft: isRightToLeft ?? declaresRightToLeft ?? defaultsToRightToLeft,
  };
}
