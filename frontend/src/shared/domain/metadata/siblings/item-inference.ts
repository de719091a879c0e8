import type { Facet } from '@endleaf/contracts/collection';
import type { ItemRecord } from '@endleaf/contracts/item';
import {
  METADATA_FIELDS,
  type MetadataField,
  type MetadataValues,
  PROVENANCES,
} from '@endleaf/contracts/metadata';
import { removeDuplicates } from '../../list-operations';
import { createAuthorGroupKey, createFacetKey, joinSeriesKey, splitSeriesKey } from '../facet-keys';
import { type FacetRenames, getOverrideId, resolveRename } from '../facet-renames';
import { type AuthorSplit, listAuthorSplits, parseFileName } from '../file-name-fields';
import { type InferredValues, resolveMetadataValues } from '../metadata-patch';
import { parseTentativeSeries } from '../series/book-series';
import { findBracketedYear } from '../series/comic-series';
import type { SeriesMatch } from '../series/series-match';
import type { AuthorEvidence } from './author-group';
import type { SeriesEvidence, SeriesResolution } from './series-evidence';

/** An item's membership in a group of possible siblings. */
export interface SiblingLink<Evidence> {
  key: string;
  evidence: Evidence;
}

export interface SeriesLink extends SiblingLink<SeriesEvidence> {
  /** The title without the series and number, should siblings confirm them. */
  ownTitle?: string;
}

export type DisplayedValues = MetadataValues & InferredValues;

function getEditTime({ metadata }: ItemRecord, field: MetadataField): number | undefined {
  return metadata[field]?.provenance === 'user' ? metadata[field].updatedAt : undefined;
}

function isProtected(record: ItemRecord, field: MetadataField): boolean {
  return record.metadataLock.isLocked || getEditTime(record, field) !== undefined;
}

/** Returns the readings of a title or series that comes from an `A - B` file name. */
function listOpenSplits(record: ItemRecord, field: 'title' | 'series'): AuthorSplit[] {
  const { authors, [field]: state } = record.metadata;
  const hasAuthors = authors !== undefined && authors.provenance !== 'lookup';
  const isOpen = !hasAuthors && !record.metadataLock.isLocked && state?.provenance === 'fileName';
  return isOpen ? listAuthorSplits(state.value ?? '') : [];
}

export function listAuthorLinks(record: ItemRecord): SiblingLink<AuthorEvidence>[] {
  const splits = [...listOpenSplits(record, 'title'), ...listOpenSplits(record, 'series')];
  const evidences: AuthorEvidence[] = [
    ...splits
      .flatMap(({ authors }) => authors)
      .map((name) => ({ name, isCandidate: true as const })),
    ...(record.metadata.authors?.value ?? []).map((name) => ({ name })),
  ];
  const evidencesByKey = new Map(
    evidences.map((evidence) => [createAuthorGroupKey(evidence.name), evidence]),
  );
  return [...evidencesByKey].map(([key, evidence]) => ({ key, evidence }));
}

/** Applies the library's spelling of each author. `displayedNames` is indexed by `AuthorEvidence.name`. */
export function inferAuthors(
  record: ItemRecord,
  displayedNames: ReadonlyMap<string, string | null>,
): MetadataValues {
  const values = resolveMetadataValues(record.metadata);
  if (isProtected(record, 'authors')) return values;
  for (const field of ['series', 'title'] as const) {
    const [split, ...others] = listOpenSplits(record, field).filter(({ authors }) =>
      authors.some((name) => displayedNames.get(name)),
    );
    if (split && others.length === 0)
      Object.assign(values, { authors: split.authors, [field]: split.title });
  }
  return {
    ...values,
    authors: [...new Set(values.authors.map((name) => displayedNames.get(name) ?? name))],
  };
}

/** Applies the user's renames of authors, genres and tags. */
export function renameListValues(
  record: ItemRecord,
  values: MetadataValues,
  renames: FacetRenames,
): MetadataValues {
  if (renames.size === 0) return values;
  const renameLabels = (facet: Facet, field: 'authors' | 'genres' | 'tags'): string[] => {
    const getKey = (label: string): string => createFacetKey({ facet, label });
    const editedAt = getEditTime(record, field);
    const labels = values[field].map(
      (label) => resolveRename(renames, { facet, key: getKey(label), editedAt })?.label ?? label,
    );
    return labels.every((label, index) => label === values[field][index])
      ? labels
      : removeDuplicates(labels, getKey);
  };
  return {
    ...values,
    authors: renameLabels('author', 'authors'),
    genres: renameLabels('genre', 'genres'),
    tags: renameLabels('tag', 'tags'),
  };
}

function findTentativeSeries(record: ItemRecord, values: MetadataValues): SeriesMatch | null {
  const provenance = record.metadata.title?.provenance;
  if (provenance === 'placeholder') return null;
  const match = parseTentativeSeries(values.title);
  if (provenance === 'fileName') return match;
  if (match) return { ...match, ownTitle: undefined };
  const { originalFileName: fileName, format } = record;
  const name = parseFileName({
    fileName,
    directoryNames: [],
    format,
    knownAuthors: values.authors,
  });
  const nameMatch = name.isPlaceholder ? null : parseTentativeSeries(name.values.title);
  return nameMatch && { ...nameMatch, ownTitle: undefined };
}

/** Returns the one series that the item belongs to or may belong to. */
export function createSeriesLink(record: ItemRecord, values: MetadataValues): SeriesLink | null {
  const isComic = values.kind === 'comic' || undefined;
  const createLink = (
    details: Pick<SeriesEvidence, 'label' | 'index' | 'basis' | 'rank'>,
  ): SeriesLink => ({
    key: createFacetKey({ facet: 'series', label: details.label }),
    evidence: {
      ...details,
      authorKeys: values.authors.map(createAuthorGroupKey),
      isComic,
      year: values.seriesYear ?? undefined,
      coverYear: isComic && findBracketedYear(record.originalFileName),
    },
  });
  const provenance = record.metadata.series?.provenance ?? 'fileName';
  // A comic without a number has its own name as its series, which a sibling can still correct.
  const isOpen =
    values.series === null || (provenance === 'fileName' && values.seriesIndex === null);
  const match = isOpen && provenance !== 'user' ? findTentativeSeries(record, values) : null;
  if (match) {
    const link = createLink({
      label: match.series,
      index: match.seriesIndex ?? null,
      basis: 'numbered',
      rank: 0,
    });
    return { ...link, ownTitle: isComic ? undefined : match.ownTitle };
  }
  if (values.series !== null) {
    const basis = provenance === 'user' ? 'edited' : 'stated';
    return createLink({
      label: values.series,
      index: values.seriesIndex,
      basis,
      rank: PROVENANCES.indexOf(provenance),
    });
  }
  return provenance !== 'user' && values.authors.length > 0
    ? createLink({ label: values.title, index: 1, basis: 'unnumbered', rank: 0 })
    : null;
}

/** Applies the resolution of the item's series link, and then the user's renames of series. */
export function inferSeries(
  record: ItemRecord,
  values: MetadataValues,
  {
    link,
    resolution,
    renames,
  }: { link: SeriesLink | null; resolution: SeriesResolution | null; renames: FacetRenames },
): DisplayedValues {
  const result = { ...values };
  if (link && resolution && !isProtected(record, 'series')) {
    result.series = resolution.label;
    result.title = link.ownTitle || result.title;
    if (!isProtected(record, 'seriesIndex')) result.seriesIndex = link.evidence.index;
  }
  if (result.series === null) return result;

  const facet = 'series';
  const nameKey = createFacetKey({ facet, label: result.series });
  const runKey = joinSeriesKey(nameKey, resolution?.run);
  // A run that the user hid or renamed keeps its key when the other runs are deleted.
  const key =
    resolution?.hasOtherRuns || renames.has(getOverrideId({ facet, key: runKey }))
      ? runKey
      : nameKey;
  const rename = resolveRename(renames, { facet, key, editedAt: getEditTime(record, 'series') });
  return {
    ...result,
    series: rename?.label ?? result.series,
    seriesRun: splitSeriesKey(rename?.key ?? key).seriesRun,
  };
}

/** Returns the displayed values that differ from the stored ones. */
export function extractInferredValues(record: ItemRecord, values: DisplayedValues): InferredValues {
  const storedValues: DisplayedValues = resolveMetadataValues(record.metadata);
  return Object.fromEntries(
    [...METADATA_FIELDS, 'seriesRun' as const]
      .filter(
        (field) =>
          values[field] !== storedValues[field] &&
          JSON.stringify(values[field]) !== JSON.stringify(storedValues[field]),
      )
      .map((field) => [field, values[field]]),
  );
}
