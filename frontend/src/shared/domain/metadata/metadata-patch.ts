import {
  type FieldState,
  METADATA_FIELDS,
  type MetadataField,
  type MetadataRecord,
  type MetadataValues,
  type Provenance,
  PROVENANCES,
} from '@endleaf/contracts/metadata';
import type { MetadataSource } from '../item';
import { getNextTimestamp } from '../timestamps';

/** The values that one metadata source proposes. */
export interface MetadataPatch {
  provenance: Provenance;
  values: Partial<MetadataValues>;
  /** `insertItems` keeps such a patch until automatic organisation is turned on. */
  isDeferred?: boolean;
}

/** Values derived on this device from sibling items and renames. */
export type InferredValues = Partial<MetadataValues> & { seriesRun?: string };

const EMPTY_METADATA: MetadataValues = {
  title: '',
  authors: [],
  series: null,
  seriesIndex: null,
  seriesYear: null,
  genres: [],
  tags: [],
  kind: 'document',
  coverHash: null,
  isbn: null,
  language: null,
  description: null,
};

function isEmptyValue(value: unknown): boolean {
  return value == null || value === '' || (Array.isArray(value) && value.length === 0);
}

export function compareProvenance(left: Provenance, right: Provenance): number {
  return PROVENANCES.indexOf(left) - PROVENANCES.indexOf(right);
}

function canReplaceField(
  current: FieldState<unknown> | undefined,
  provenance: Provenance,
  value: unknown,
): boolean {
  if (provenance !== 'user' && isEmptyValue(value)) return false;
  if (!current) return true;
  const order = compareProvenance(provenance, current.provenance);
  return order > 0 || (order === 0 && JSON.stringify(value) !== JSON.stringify(current.value));
}

/**
 * Applies patches field by field, by provenance precedence. Only a user patch can clear a field
 * or change a locked item.
 */
export function applyMetadataPatches({
  metadata,
  patches,
  isLocked,
  now,
}: {
  metadata: MetadataRecord;
  patches: readonly MetadataPatch[];
  isLocked: boolean;
  now: number;
}): MetadataRecord {
  const result: Record<string, FieldState<unknown> | undefined> = { ...metadata };
  for (const { provenance, values } of patches) {
    if (isLocked && provenance !== 'user') continue;
    for (const field of METADATA_FIELDS) {
      const value = values[field];
      const current = result[field];
      if (value === undefined || !canReplaceField(current, provenance, value)) continue;
      result[field] = { value, provenance, updatedAt: getNextTimestamp(now, current?.updatedAt) };
    }
  }
  return result as MetadataRecord;
}

/** Returns the values that the app shows. */
export function resolveMetadataValues(
  metadata: MetadataRecord,
  inferredValues: Partial<MetadataValues> = {},
): MetadataValues {
  const storedValues = Object.entries(metadata).map(([field, state]) => [field, state.value]);
  return { ...EMPTY_METADATA, ...Object.fromEntries(storedValues), ...inferredValues };
}

export function getMetadataSource(metadata: MetadataRecord): MetadataSource {
  const provenances = Object.values(metadata).map((state) => state.provenance);
  if (provenances.includes('user')) return 'user';
  return provenances.includes('lookup') ? 'lookup' : 'file';
}

/** Returns the inferred values that remain valid after `previous` changed to `current`. */
export function retainInferredValues(
  inferredValues: InferredValues,
  { previous, current }: { previous: MetadataRecord; current: MetadataRecord },
): InferredValues {
  return Object.fromEntries(
    Object.entries(inferredValues).filter(([name]) => {
      const field = name === 'seriesRun' ? 'series' : (name as MetadataField);
      return previous[field]?.updatedAt === current[field]?.updatedAt;
    }),
  );
}

/** Sets `values` regardless of precedence and locks. Each field keeps its provenance. */
export function overwriteValues(
  metadata: MetadataRecord,
  { values, now }: { values: Partial<MetadataValues>; now: number },
): MetadataRecord {
  const states = METADATA_FIELDS.filter((field) => values[field] !== undefined).map((field) => [
    field,
    {
      value: values[field],
      provenance: metadata[field]?.provenance ?? 'fileName',
      updatedAt: getNextTimestamp(now, metadata[field]?.updatedAt),
    },
  ]);
  return { ...metadata, ...Object.fromEntries(states) };
}
