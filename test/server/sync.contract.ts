import { randomUUID } from 'node:crypto';
import { isItemDeleted } from '@endleaf/contracts/sync/merge-item';
import { listValues } from '@endleaf/contracts/sync/sync-record';
import {
  changeRecord,
  createAnnotationRecord,
  createItemRecord,
  createItemTombstone,
  createPositionRecord,
} from '../support/sync-records';

export function describeSyncContract({ clock, createSubscriber, dependencies }) {
  let client;
  const pullValues = async (entity) => listValues((await client.pullPage()).records, entity);

  beforeEach(async () => {
    client = await createSubscriber();
  });

  it('changes nothing when a push is repeated', async () => {
    const records = [createItemRecord('file'), createAnnotationRecord(), createPositionRecord()];
    const { cursor, account } = await client.pushRecords(records);
    await client.pushRecords([...records, ...records]);
    expect(await client.pullPage()).toMatchObject({ records, cursor, account, hasMore: false });
  });

  it('counts records at their serialised size, and accepts them past the quota', async () => {
    dependencies.quotaBytesByTier.pro = 10;
    const record = createAnnotationRecord({ noteText: '注'.repeat(100) });
    const shortened = changeRecord(record, { noteText: 'é', updatedAt: 2, noteUpdatedAt: 2 });
    for (const version of [record, shortened])
      expect((await client.pushRecords([version])).account.usedBytes).toBe(
        Buffer.byteLength(JSON.stringify(version)),
      );
  });

  it('keeps the newest position, and returns it to a device that pushed an older one', async () => {
    const newer = createPositionRecord({ percent: 20, updatedAt: 200 });
    await client.pushRecords([newer]);
    expect(
      await client.pushRecords([changeRecord(newer, { percent: 90, updatedAt: 100 })]),
    ).toMatchObject({ records: [newer], cursor: 0 });
  });

  it('clamps a future timestamp to the time of its first delivery', async () => {
    const future = createPositionRecord({ updatedAt: clock.getTime() + 1e10 });
    expect((await client.pushRecords([future])).records).toEqual([
      changeRecord(future, { updatedAt: clock.getTime() }),
    ]);
    clock.advanceTime(1000);
    const later = changeRecord(future, { percent: 50, updatedAt: clock.getTime() });
    await client.pushRecords([later]);
    clock.advanceTime(1000);
    await client.pushRecords([future]);
    expect(await pullValues('position')).toEqual([later.value]);
  });

  it('never replaces a tombstone with a stale copy', async () => {
    const item = createItemRecord('file');
    const annotation = createAnnotationRecord({ itemId: item.value.id });
    await client.pushRecords([
      changeRecord(annotation, { deleted: true, noteText: null }),
      createItemTombstone(item),
    ]);
    await client.pushRecords(
      [item, annotation].map((record) => changeRecord(record, { updatedAt: clock.getTime() })),
    );
    expect((await pullValues('item')).map(isItemDeleted)).toEqual([true]);
    expect(await pullValues('annotation')).toMatchObject([{ deleted: true, noteText: null }]);
  });

  it.each(['before', 'after'])(
    'keeps an item whose deletion arrives %s an unseen annotation',
    async (order) => {
      const item = createItemRecord('file');
      const annotation = createAnnotationRecord({ itemId: item.value.id });
      const records = [createItemTombstone(item), annotation];
      for (const record of order === 'before' ? records : records.reverse())
        await client.pushRecords([record]);
      await client.pushRecords([changeRecord(annotation, { deleted: true })]);
      expect((await pullValues('item')).map(isItemDeleted)).toEqual([false]);
    },
  );

  it('misses no record that is committed while pages are pulled', async () => {
    const batches = Array.from({ length: 30 }, (_, index) =>
      Array.from({ length: 1 + (index % 5) * 25 }, () => createPositionRecord()),
    );
    const pulledIds = [];
    let isPushing = true;
    const pushes = Promise.all(batches.map((records) => client.pushRecords(records))).finally(
      () => (isPushing = false),
    );
    for (let cursor = 0, isDone = false; !isDone;) {
      const wasPushing = isPushing;
      const page = await client.pullPage(cursor);
      pulledIds.push(...page.records.map(({ value }) => value.itemId));
      [cursor, isDone] = [page.cursor, !wasPushing && !page.hasMore];
    }
    await pushes;
    expect(pulledIds.sort()).toEqual(
      batches
        .flat()
        .map(({ value }) => value.itemId)
        .sort(),
    );
    expect(await client.pullPage()).toMatchObject({ cursor: 500, hasMore: true });
  });

  it('merges concurrent pushes of one record, and counts it once', async () => {
    const versions = Array.from({ length: 20 }, () => createItemRecord('file'));
    await Promise.all(versions.map((version) => client.pushRecords([version])));
    const { records, account } = await client.pullPage();
    expect(records[0].value.importIds).toEqual(
      versions.flatMap(({ value }) => value.importIds).sort(),
    );
    expect(account.usedBytes).toBe(JSON.stringify(records[0]).length);
  });

  it('ends a page early when its records are long', async () => {
    await client.pushRecords(
      [1, 2, 3].map(() => createAnnotationRecord({ noteText: 'x'.repeat(250_000) })),
    );
    expect(await client.pullPage()).toMatchObject({ cursor: 2, hasMore: true });
    expect(await client.pullPage(2)).toMatchObject({ cursor: 3, hasMore: false });
  });

  it('stores any text unchanged, also in a key', async () => {
    const text = `\u0000\ud800 "'\\{,} NULL 📚 ${Array.from({ length: 200 }, () => randomUUID())}`;
    const records = [
      createAnnotationRecord({ noteText: text }),
      {
        entity: 'facetOverride',
        value: {
          facet: 'series',
          key: text,
          replacementLabel: text,
          isHidden: false,
          updatedAt: 1,
          labelUpdatedAt: 1,
          hiddenUpdatedAt: 0,
        },
      },
    ];
    await client.pushRecords(records);
    expect((await client.pullPage()).records).toEqual(records);
  });

  it.each([
    [400, 'records.1.value.percent', createPositionRecord({ percent: 101 })],
    [400, 'does not derive from fileHash', createItemRecord('file', { id: randomUUID() })],
    [413, 'limit=2000000', createAnnotationRecord({ noteText: 'x'.repeat(2_000_000) })],
  ])(
    'refuses a whole push with %i and names the cause: %s',
    async (expectedStatus, expectedText, record) => {
      const response = await client.sendRequest('POST', '/sync/push', {
        cursor: 0,
        records: [createPositionRecord(), record],
      });
      expect(response).toMatchObject({
        status: expectedStatus,
        body: { message: expect.stringContaining(expectedText) },
      });
      expect((await client.pullPage()).records).toEqual([]);
    },
  );

  it("orders an item's tombstone after those of its annotations", async () => {
    const item = createItemRecord('content');
    const annotation = createAnnotationRecord({ itemId: item.value.id });
    await client.pushRecords([item, annotation]);
    await client.pushRecords([
      createItemTombstone(item),
      changeRecord(annotation, { deleted: true }),
    ]);
    expect((await client.pullPage()).records.map(({ entity }) => entity)).toEqual([
      'annotation',
      'item',
    ]);
  });

  it('refuses a cursor that is ahead of the account', async () => {
    expect((await client.sendRequest('POST', '/sync/pull', { cursor: 1 })).body.code).toBe(
      'cursorInvalid',
    );
  });
}
