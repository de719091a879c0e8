import { buffer } from 'node:stream/consumers';
import type { CatalogMatch, LookupRequest } from '@endleaf/contracts/api/lookup';
import type { ServerContext } from '../server-context';
import type { CatalogRepository, CatalogRow } from '../storage/data-store';
import {
  type CatalogEntry,
  createIsbnSearchKey,
  createTitleSearchKey,
  getCoverStorageKey,
  splitFoldedWords,
} from './catalog-entry';

const MAX_CANDIDATE_COUNT = 1000;
const MAX_COVER_ATTEMPT_COUNT = 10;

interface Candidate extends Omit<CatalogMatch, 'coverBase64'> {
  workKey: string;
  coverIds: number[];
}

function parseEntries(rows: CatalogRow[]): Map<string, CatalogEntry> {
  return new Map(rows.map(({ key, json }) => [key, JSON.parse(json) as CatalogEntry]));
}

/** Returns the matching works and editions, each completed from its work and its authors. */
async function findCandidates(
  catalog: CatalogRepository,
  searchKey: string | null,
): Promise<Candidate[]> {
  if (searchKey === null) return [];
  const rows = await catalog.searchEntries({ searchKey, limit: MAX_CANDIDATE_COUNT });
  // Descending keys put works before editions, and make the result independent of the row order.
  const entries = parseEntries(rows.sort((left, right) => (left.key < right.key ? 1 : -1)));
  const works = parseEntries(
    await catalog.getEntries({
      keys: [...entries.values()].flatMap((entry) => entry.workKey ?? []),
    }),
  );
  const authors = parseEntries(
    await catalog.getEntries({
      keys: [...entries.values(), ...works.values()].flatMap((entry) => entry.authorKeys),
    }),
  );
  return [...entries].map(([key, entry]) => {
    const workKey = entry.workKey ?? key;
    const work = works.get(workKey) ?? entry;
    const { authorKeys } = work.authorKeys.length > 0 ? work : entry;
    return {
      workKey,
      title: entry.name,
      authors: authorKeys.flatMap((authorKey) => authors.get(authorKey)?.name ?? []),
      subjects: work.subjects.length > 0 ? work.subjects : entry.subjects,
      description: entry.description ?? work.description,
      coverIds: [...entry.coverIds, ...work.coverIds],
    };
  });
}

/** Accepts another word order, initials and omitted names: "Austen, J." is Jane Austen. */
function isSameAuthor(left: string, right: string): boolean {
  const [shorter = [], longer = []] = [left, right]
    .map(splitFoldedWords)
    .sort((first, second) => first.length - second.length);
  return (
    shorter.some((word) => word.length > 1 && longer.includes(word)) &&
    shorter.every((word) =>
      longer.some((other) => word === other || word === other[0] || word[0] === other),
    )
  );
}

function hasAuthor(candidate: Candidate, author: string): boolean {
  return candidate.authors.some((name) => isSameAuthor(name, author));
}

/** The catalogue has duplicate works, so an equal title and author also identify one book. */
function isSameBook(left: Candidate, right: Candidate): boolean {
  return (
    left.workKey === right.workKey ||
    (createTitleSearchKey(left.title) === createTitleSearchKey(right.title) &&
      left.authors.some((author) => hasAuthor(right, author)))
  );
}

async function searchCatalog(
  catalog: CatalogRepository,
  { isbn = '', title = '', author }: LookupRequest,
): Promise<Candidate[]> {
  const editions = await findCandidates(catalog, createIsbnSearchKey(isbn));
  if (editions.length > 0) return editions;
  const candidates = await findCandidates(catalog, createTitleSearchKey(title));
  if (author) return candidates.filter((candidate) => hasAuthor(candidate, author));
  return candidates.length < MAX_CANDIDATE_COUNT ? candidates : [];
}

async function readFirstCover(
  { blobStore }: ServerContext,
  coverIds: number[],
): Promise<string | null> {
  for (const coverId of [...new Set(coverIds)].slice(0, MAX_COVER_ATTEMPT_COUNT)) {
    const content = await blobStore.openBlob({ storageKey: getCoverStorageKey(coverId) });
    if (content) return (await buffer(content)).toString('base64');
  }
  return null;
}

/** Returns null unless every candidate is the same book. */
export async function findCatalogMatch(
  context: ServerContext,
  query: LookupRequest,
): Promise<CatalogMatch | null> {
  const candidates = await searchCatalog(context.dataStore.catalog, query);
  const [first] = candidates;
  if (!first || !candidates.every((candidate) => isSameBook(first, candidate))) return null;
  return {
    title: first.title,
    authors: first.authors,
    subjects: candidates.find(({ subjects }) => subjects.length > 0)?.subjects ?? [],
    description: candidates.find(({ description }) => description)?.description ?? null,
    coverBase64: await readFirstCover(
      context,
      candidates.flatMap(({ coverIds }) => coverIds),
    ),
  };
}
