import { request as createHttpRequest } from 'node:http';
import { DAY_MS } from '../../server/src/durations';
import { runMaintenance } from '../../server/src/maintenance';
import {
  changeRecord,
  computeHash,
  createAnnotationRecord,
  createItemRecord,
  createItemTombstone,
} from '../support/sync-records';
import { waitUntil } from '../support/wait-until';

export function describeFileContract({ clock, createSubscriber, dependencies, urls }) {
  const content = Buffer.alloc(300_000, 'content');
  const item = createItemRecord(content);
  const getUsedBytes = async () => (await client.getAccount()).usedBytes;
  let client;

  beforeEach(async () => {
    client = await createSubscriber();
    await client.pushRecords([item]);
  });

  it('stores and counts a file once, however often it is uploaded', async () => {
    const initialBytes = await getUsedBytes();
    const responses = [
      ...(await Promise.all([1, 2, 3].map(() => client.uploadFile(content)))),
      await client.uploadFile(content),
    ];
    expect(responses.map(({ body }) => body.usedBytes - initialBytes)).toEqual(
      Array(4).fill(content.length),
    );
    expect((await client.downloadFile(content)).body.equals(content)).toBe(true);
    expect((await client.pullPage()).blobs).toEqual([
      { hash: item.value.fileHash, isStored: true },
    ]);
    expect(client.countBlobs()).toBe(1);
  });

  it('refuses content that differs from its hash, or that no item refers to', async () => {
    expect(
      (await client.sendRequest('PUT', `/files/${item.value.fileHash}`, content.subarray(1))).body
        .code,
    ).toBe('hashMismatch');
    expect((await client.uploadFile(Buffer.from('other'))).body.code).toBe('blobUnreferenced');
    expect([(await client.downloadFile(content)).status, client.countBlobs()]).toEqual([404, 0]);
  });

  it('keeps nothing of an interrupted upload', async () => {
    const listRemovals = () =>
      dependencies.dataStore.blobRemovals.listDueRemovals({ now: clock.getTime() + DAY_MS });
    const request = createHttpRequest(`${urls[0]}/files/${item.value.fileHash}`, {
      method: 'PUT',
      headers: { ...client.headers, 'content-length': content.length },
    });
    request.on('error', () => undefined).write(content.subarray(0, 1000));
    await waitUntil(async () => (await listRemovals()).length === 1);
    request.destroy();
    await waitUntil(async () => (await listRemovals()).length === 0);
    expect(client.countBlobs()).toBe(0);
    expect((await client.uploadFile(content)).status).toBe(200);
  });

  it('accepts a file that fills the quota, and refuses one byte more', async () => {
    dependencies.quotaBytesByTier.pro = (await getUsedBytes()) + content.length - 1;
    expect(await client.uploadFile(content)).toMatchObject({
      status: 413,
      body: { message: 'Storage full – upgrade or remove files' },
    });
    dependencies.quotaBytesByTier.pro += 1;
    expect((await client.uploadFile(content)).status).toBe(200);
  });

  it('never passes the quota with 20 concurrent uploads', async () => {
    const files = Array.from({ length: 20 }, (_, index) => Buffer.alloc(500_000, index));
    const { account } = await client.pushRecords(files.map((file) => createItemRecord(file)));
    dependencies.quotaBytesByTier.pro = account.usedBytes + 3_750_000;
    const responses = await Promise.all(files.map(client.uploadFile));
    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(7).fill(200),
      ...Array(13).fill(413),
    ]);
    expect([await getUsedBytes(), client.countBlobs()]).toEqual([account.usedBytes + 3_500_000, 7]);
  });

  it("frees an item's file when it is deleted, and a shared cover with its last item", async () => {
    const cover = Buffer.alloc(20_000, 'cover');
    const metadata = {
      coverHash: { value: computeHash(cover), provenance: 'embedded', updatedAt: 1 },
    };
    const sibling = createItemRecord('sibling', { metadata });
    await client.pushRecords([changeRecord(item, { metadata }), sibling]);
    await Promise.all([content, cover].map(client.uploadFile));
    await client.pushRecords([createItemTombstone(item)]);
    expect([
      (await client.downloadFile(content)).status,
      (await client.downloadFile(cover)).status,
    ]).toEqual([404, 200]);
    await client.pushRecords([createItemTombstone(sibling)]);
    const { records, blobs, account } = await client.pullPage();
    expect(blobs.map(({ isStored }) => isStored)).toEqual([false, false]);
    expect([account.usedBytes, client.countBlobs()]).toEqual([
      records.map((record) => JSON.stringify(record)).join('').length,
      0,
    ]);
  });

  it('removes what a crashed upload left, and nothing else', async () => {
    const storageKey = `accounts/${client.userId}/orphan`;
    await client.uploadFile(content);
    await dependencies.dataStore.blobRemovals.scheduleRemovals({
      storageKeys: [storageKey],
      dueAt: clock.getTime() + DAY_MS,
    });
    await dependencies.blobStore.writeBlob({ storageKey, content: [content] });
    await runMaintenance(dependencies);
    expect(client.countBlobs()).toBe(2);
    clock.advanceTime(DAY_MS);
    await runMaintenance(dependencies);
    expect([client.countBlobs(), (await client.downloadFile(content)).status]).toEqual([1, 200]);
  });

  it("gives no account another's data, and lets none change it", async () => {
    const annotation = createAnnotationRecord({ itemId: item.value.id });
    await client.pushRecords([annotation]);
    await client.uploadFile(content);
    const expectedPage = await client.pullPage();

    const other = await createSubscriber();
    expect(await other.pullPage()).toMatchObject({
      records: [],
      blobs: [],
      account: { email: other.email, usedBytes: 0 },
    });
    expect(
      (await other.pushRecords([createItemRecord(content, { metadata: {} })])).records,
    ).toEqual([]);
    expect((await other.downloadFile(content)).status).toBe(404);
    expect(
      (await other.sendRequest('PUT', `/files/${item.value.fileHash}`, Buffer.from('other')))
        .status,
    ).toBe(422);
    await other.uploadFile(content);
    await other.pushRecords([
      changeRecord(annotation, { deleted: true }),
      createItemTombstone((await other.pullPage()).records[0]),
    ]);
    await other.requestJson('DELETE', '/account');

    expect(await client.pullPage()).toEqual(expectedPage);
    expect((await client.downloadFile(content)).body.equals(content)).toBe(true);
  });
}
