import type { FacetOverride } from '../collection';
import type { Annotation } from '../reading';
import type { SyncEntity } from '../sync-entity';
import { mergeItems } from './merge-item';
import { selectByRank, selectNewest, selectTombstoneOrNewest } from './register';
import type { SyncRecord, SyncValues } from './sync-record';

type NoteFields = Pick<Annotation, 'kind' | 'noteText' | 'noteUpdatedAt'>;
type ColourFields = Pick<Annotation, 'colour' | 'colourUpdatedAt'>;
type AnchorFields = Omit<Annotation, keyof NoteFields | keyof ColourFields>;

function splitAnnotation(annotation: Annotation): [AnchorFields, NoteFields, ColourFields] {
  const { kind, noteText, noteUpdatedAt, colour, colourUpdatedAt, ...anchor } = annotation;
  return [anchor, { kind, noteText, noteUpdatedAt }, { colour, colourUpdatedAt }];
}

/** The note and the colour merge separately, so a new colour never discards a concurrent note. */
function mergeAnnotations(left: Annotation, right: Annotation): Annotation {
  if (left.deleted || right.deleted) return selectTombstoneOrNewest(left, right);
  const [leftAnchor, leftNote, leftColour] = splitAnnotation(left);
  const [rightAnchor, rightNote, rightColour] = splitAnnotation(right);
  return {
    ...selectNewest(leftAnchor, rightAnchor),
    ...selectByRank(leftNote, rightNote, (note) => [note.noteUpdatedAt]),
    ...selectByRank(leftColour, rightColour, (colour) => [colour.colourUpdatedAt]),
  };
}

function mergeFacetOverrides(left: FacetOverride, right: FacetOverride): FacetOverride {
  const label = selectNewest(
    { value: left.replacementLabel, updatedAt: left.labelUpdatedAt },
    { value: right.replacementLabel, updatedAt: right.labelUpdatedAt },
  );
  const hidden = selectNewest(
    { value: left.isHidden, updatedAt: left.hiddenUpdatedAt },
    { value: right.isHidden, updatedAt: right.hiddenUpdatedAt },
  );
  return {
    ...left,
    replacementLabel: label.value,
    labelUpdatedAt: label.updatedAt,
    isHidden: hidden.value,
    hiddenUpdatedAt: hidden.updatedAt,
    updatedAt: Math.max(left.updatedAt, right.updatedAt),
  };
}

const MERGE_FUNCTIONS: {
  [Entity in SyncEntity]: (
    left: SyncValues[Entity],
    right: SyncValues[Entity],
  ) => SyncValues[Entity];
} = {
  item: mergeItems,
  position: selectNewest,
  readStatus: selectNewest,
  annotation: mergeAnnotations,
  bookmark: selectTombstoneOrNewest,
  collection: selectTombstoneOrNewest,
  // Removing an item from a collection and adding it again reuses the key.
  membership: (left, right) =>
    selectByRank(left, right, ({ updatedAt, deleted }) => [updatedAt, Number(deleted)]),
  facetOverride: mergeFacetOverrides,
};

/** Merges two versions of one record. The operation is commutative, associative and idempotent. */
export function mergeRecords<Entity extends SyncEntity>(
  left: SyncRecord<Entity>,
  right: SyncRecord<Entity>,
): SyncRecord<Entity> {
  return { ...left, value: MERGE_FUNCTIONS[left.entity](left.value, right.value) };
}
