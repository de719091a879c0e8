import fc from 'fast-check';
import {
  changeRecord,
  createAnnotationRecord,
  createItemRecord,
  createItemTombstone,
  createPositionRecord,
} from '../../../test/support/sync-records';
import { PROVENANCES } from '../metadata';
import { ANNOTATION_COLOURS, bookmarkSchema, READ_STATUSES } from '../reading';
import { SYNC_ENTITIES } from '../sync-entity';
import { clampTimestamps, hasFutureTimestamp } from './clamp-timestamps';
import { isItemDeleted } from './merge-item';
import { mergeRecords } from './merge-record';
import { syncRecordSchema } from './sync-record';

// Small domains make ties frequent.
const timestamp = fc.integer({ min: 0, max: 2 });
const text = fc.constantFrom('a', 'b', 'é');
const ids = [1, 2, 3].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const idSet = fc.subarray(ids);
const createFieldState = (value) =>
  fc.record({ value, provenance: fc.constantFrom(...PROVENANCES.slice(-3)), updatedAt: timestamp });
const item = createItemRecord('file');
const annotation = createAnnotationRecord();

const FIELDS_BY_ENTITY = {
  item: [
    item.value,
    {
      format: fc.constantFrom('cbr', 'cbz'),
      originalFileName: text,
      contentInfo: fc.record(
        {
          parser: fc.constant('pdf'),
          pageCount: fc.option(timestamp),
          isAnalysisPending: fc.boolean(),
        },
        { requiredKeys: ['parser', 'pageCount'] },
      ),
      metadata: fc.record(
        {
          title: createFieldState(text),
          authors: createFieldState(fc.array(text, { maxLength: 2 })),
        },
        { requiredKeys: [] },
      ),
      metadataLock: fc.record({ isLocked: fc.boolean(), updatedAt: timestamp }),
      originKeys: idSet,
      importIds: idSet,
      deletedImportIds: idSet,
      addedAt: timestamp,
      lastOpenedAt: fc.option(timestamp),
    },
  ],
  position: [createPositionRecord().value, { locator: text, deviceId: text }],
  readStatus: [{ itemId: ids[0] }, { status: fc.constantFrom(...READ_STATUSES) }],
  annotation: [
    annotation.value,
    {
      quote: text,
      noteText: fc.option(text),
      noteUpdatedAt: timestamp,
      colour: fc.constantFrom(...ANNOTATION_COLOURS),
      colourUpdatedAt: timestamp,
      deleted: fc.constantFrom(false, false, false, true),
    },
  ],
  bookmark: [bookmarkSchema.parse(annotation.value), { quote: text, deleted: fc.boolean() }],
  collection: [
    { id: ids[0], rules: [] },
    { name: text, smart: fc.boolean(), deleted: fc.boolean() },
  ],
  membership: [
    { collectionId: ids[0], itemId: ids[1] },
    { sortOrder: timestamp, deleted: fc.boolean() },
  ],
  facetOverride: [
    { facet: 'series', key: 'saga' },
    {
      replacementLabel: fc.option(text),
      isHidden: fc.boolean(),
      labelUpdatedAt: timestamp,
      hiddenUpdatedAt: timestamp,
    },
  ],
};

describe.each(SYNC_ENTITIES)('merging %s records', (entity) => {
  const [value, fields] = FIELDS_BY_ENTITY[entity];
  const record = fc
    .record({ ...fields, updatedAt: timestamp })
    .map((changes) => changeRecord({ entity, value }, changes));
  const assertProperty = (check) =>
    fc.assert(fc.property(record, record, record, check), { numRuns: 300 });

  it('is commutative', () =>
    assertProperty((first, second) =>
      expect(mergeRecords(first, second)).toEqual(mergeRecords(second, first)),
    ));

  it('is associative', () =>
    assertProperty((first, second, third) =>
      expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
        mergeRecords(first, mergeRecords(second, third)),
      ),
    ));

  it('is idempotent', () =>
    assertProperty((first) => expect(mergeRecords(first, first)).toEqual(first)));

  it('gives a valid record, which clamping keeps valid', () =>
    assertProperty((first, second) => {
      const merged = mergeRecords(first, second);
      expect(clampTimestamps(merged, 2)).toBe(merged);
      expect(hasFutureTimestamp(syncRecordSchema.parse(clampTimestamps(merged, 1)), 1)).toBe(false);
    }));
});

it("keeps a user's edit when another device opens and organises the item later", () => {
  const title = { value: 'Edited', provenance: 'user', updatedAt: 10 };
  const authors = { value: ['Author'], provenance: 'lookup', updatedAt: 20 };
  const edited = changeRecord(item, { metadata: { title }, addedAt: 5, updatedAt: 10 });
  const organizedRecord = changeRecord(item, {
    metadata: { authors, title: { value: 'Embedded', provenance: 'source', updatedAt: 20 } },
    addedAt: 8,
    lastOpenedAt: 30,
    updatedAt: 30,
  });
  expect(mergeRecords(edited, organizedRecord).value).toMatchObject({
    metadata: { title, authors },
    addedAt: 5,
    lastOpenedAt: 30,
  });
});

it('deletes an item only with all of its imports', () => {
  expect(isItemDeleted(mergeRecords(createItemTombstone(item), item).value)).toBe(true);
  expect(
    isItemDeleted(mergeRecords(createItemTombstone(item), createItemRecord('file')).value),
  ).toBe(false);
});

it('keeps a note when another device changes the colour later', () => {
  const noteEdit = changeRecord(annotation, { noteText: 'New', noteUpdatedAt: 10, updatedAt: 10 });
  const colourEdit = changeRecord(annotation, {
    colour: 'blue',
    colourUpdatedAt: 20,
    updatedAt: 20,
  });
  expect(mergeRecords(noteEdit, colourEdit).value).toMatchObject({
    noteText: 'New',
    colour: 'blue',
    updatedAt: 20,
  });
});

it('clamps nested timestamps and no other number', () => {
  const record = changeRecord(item, {
    sizeBytes: 900,
    metadata: { seriesIndex: { value: 900, provenance: 'user', updatedAt: 900 } },
  });
  expect(clampTimestamps(record, 5).value).toMatchObject({
    sizeBytes: 900,
    updatedAt: 1,
    metadata: { seriesIndex: { value: 900, updatedAt: 5 } },
  });
});
