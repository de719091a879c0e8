import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';

export interface OpdsLink {
  href: string;
  relations: string[];
  mediaType: string;
  title?: string;
  sizeBytes?: number;
}

export interface OpdsEntry {
  id: string;
  fields: EmbeddedFields;
  tags?: string[];
  links: OpdsLink[];
}

/** What OPDS 1.2 and OPDS 2.0 have in common. Links are unresolved. */
export interface OpdsFeed {
  baseHref?: string;
  links: OpdsLink[];
  entries: OpdsEntry[];
}

export const IMAGE_RELATION = 'http://opds-spec.org/image';
export const THUMBNAIL_RELATION = 'http://opds-spec.org/image/thumbnail';

export function hasRelation({ relations }: OpdsLink, pattern: RegExp): boolean {
  return relations.some((relation) => pattern.test(relation));
}
