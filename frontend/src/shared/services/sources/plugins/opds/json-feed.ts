import { z } from 'zod';
import { cleanDescription, cleanLabel } from '../../../../domain/metadata/clean-text';
import { parseJsonDocument } from '../parse-document';
import {
  IMAGE_RELATION,
  type OpdsEntry,
  type OpdsFeed,
  type OpdsLink,
  THUMBNAIL_RELATION,
} from './opds-feed';

const FEED_MEDIA_TYPE = 'application/opds+json';

/** Accepts nothing, one value or an array. An invalid element is skipped. */
function createListSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z
    .unknown()
    .optional()
    .transform((value) =>
      [value ?? []].flat().flatMap((item) => schema.safeParse(item).data ?? []),
    );
}

const optionalText = z.string().optional().catch(undefined);
const optionalNumber = z.number().optional().catch(undefined);
/** A string, or strings by language. */
const localizedText = z.union([
  z.string(),
  z.record(z.string(), z.string()).transform((texts) => texts.en ?? Object.values(texts)[0] ?? ''),
]);
const namedValues = createListSchema<{ name: string; position?: number }>(
  z.union([
    z.string().transform((name) => ({ name })),
    z.object({ name: localizedText, position: optionalNumber }),
  ]),
);
const linkSchema = z.object({
  href: z.string(),
  rel: createListSchema(z.string()),
  type: optionalText,
  title: optionalText,
  size: optionalNumber,
  width: optionalNumber,
});
const links = createListSchema(linkSchema);
const publicationSchema = z.object({
  metadata: z.object({
    title: localizedText,
    identifier: optionalText,
    author: namedValues,
    subject: namedValues,
    language: createListSchema(z.string()),
    description: optionalText,
    belongsTo: z.object({ series: namedValues }).optional().catch(undefined),
  }),
  links,
  images: links,
});
const collectionSchema = z.object({
  metadata: z.object({ title: localizedText.catch('') }),
  links,
  navigation: links,
  publications: createListSchema(publicationSchema),
});
const feedSchema = collectionSchema.extend({ groups: createListSchema(collectionSchema) });

type JsonLink = z.infer<typeof linkSchema>;
type Collection = z.infer<typeof collectionSchema>;

function convertLink({ href, rel, type = '', title, size }: JsonLink): OpdsLink {
  return { href, relations: rel, mediaType: type, title, sizeBytes: size };
}

function convertNavigation({ href, title = '', type = FEED_MEDIA_TYPE }: JsonLink): OpdsEntry {
  return {
    id: href,
    fields: { title: cleanLabel(title) },
    links: [{ href, relations: [], mediaType: type }],
  };
}

function convertPublication(publication: z.infer<typeof publicationSchema>): OpdsEntry {
  const { title, identifier = '', description = '', ...metadata } = publication.metadata;
  const series = metadata.belongsTo?.series[0];
  const images = publication.images.sort((left, right) => (right.width ?? 0) - (left.width ?? 0));
  return {
    id: identifier,
    links: [
      ...publication.links,
      ...images.slice(0, 1).map((image) => ({ ...image, rel: [IMAGE_RELATION] })),
      ...images.slice(-1).map((image) => ({ ...image, rel: [THUMBNAIL_RELATION] })),
    ].map(convertLink),
    fields: {
      title: cleanLabel(title),
      authors: metadata.author.map(({ name }) => name),
      series: series?.name,
      seriesIndex: series?.position,
      subjects: metadata.subject.map(({ name }) => name),
      identifiers: [identifier],
      language: metadata.language[0],
      description: cleanDescription(description),
    },
  };
}

function listEntries({ navigation, publications }: Collection): OpdsEntry[] {
  return [...navigation.map(convertNavigation), ...publications.map(convertPublication)];
}

/** A group of publications is an excerpt. Its `self` link leads to the whole feed. */
function listGroupEntries(group: Collection): OpdsEntry[] {
  const selfLink = group.links.find(({ rel }) => rel.includes('self'));
  return selfLink && group.publications.length > 0
    ? [convertNavigation({ ...selfLink, title: group.metadata.title }), ...listEntries(group)]
    : listEntries(group);
}

/** Parses an OPDS 2.0 feed. */
export function parseJsonFeed(text: string): OpdsFeed {
  const feed = parseJsonDocument(text, feedSchema);
  return {
    links: feed.links.map(convertLink),
    entries: [...listEntries(feed), ...feed.groups.flatMap(listGroupEntries)],
  };
}
