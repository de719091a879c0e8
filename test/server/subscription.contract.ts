import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../server/src/durations';
import { createItemRecord } from '../support/sync-records';

export function describeSubscriptionContract({ clock, createSubscriber, dependencies, signIn }) {
  const spyOnStore = () => jest.spyOn(dependencies.receiptVerifiers.googlePlay, 'verifyReceipt');
  const submitReceipt = (client, token = randomUUID(), store = 'googlePlay') =>
    client.sendRequest('POST', '/account/receipt', { store, token });
  const getTier = async (client) => (await client.getAccount()).tier;

  function setStoreAnswer(fields) {
    const answer = {
      tier: 'pro',
      expiresAt: clock.getTime() + 30 * DAY_MS,
      purchaserId: null,
      replacedToken: null,
      ...fields,
    };
    spyOnStore().mockImplementation(async ({ token }) => ({ token, ...answer }));
  }

  it.each([
    ['pro', 5_000_000_000],
    ['proPlus', 25_000_000_000],
  ])('grants %s a quota of %i bytes', async (tier, quotaBytes) => {
    expect(await (await createSubscriber(tier)).getAccount()).toMatchObject({ tier, quotaBytes });
  });

  it('refuses an unknown receipt, an expired one, and a store without credentials', async () => {
    const client = await signIn();
    expect((await submitReceipt(client)).body.code).toBe('receiptRejected');
    expect((await submitReceipt(client, 'pro.1', 'appStore')).body.code).toBe('receiptRejected');
    setStoreAnswer({ expiresAt: clock.getTime() });
    expect((await submitReceipt(client)).body.code).toBe('receiptRejected');
    expect(await getTier(client)).toBe('free');
  });

  it('binds a receipt to one of several concurrent accounts', async () => {
    const clients = [await signIn(), await signIn(), await signIn()];
    const token = `pro.${randomUUID()}`;
    const responses = await Promise.all(clients.map((client) => submitReceipt(client, token)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await Promise.all(clients.map(getTier))).sort()).toEqual(['free', 'free', 'pro']);
  });

  it('reserves a purchase for the account that made it', async () => {
    const [purchaser, other, token] = [await signIn(), await signIn(), randomUUID()];
    setStoreAnswer({ purchaserId: (await purchaser.getAccount()).userId });
    expect((await submitReceipt(other, token)).body.code).toBe('receiptInUse');
    expect((await submitReceipt(purchaser, token)).body.tier).toBe('pro');
  });

  it('drops the plan that a new purchase replaces', async () => {
    const client = await createSubscriber('proPlus');
    setStoreAnswer({ replacedToken: client.receipt.token });
    expect((await submitReceipt(client)).body.tier).toBe('pro');
  });

  it('asks the store again at expiry, and deletes nothing when the plan lapses or shrinks', async () => {
    const [client, content] = [await signIn(), Buffer.alloc(5000, 1)];
    setStoreAnswer({ tier: 'proPlus', expiresAt: clock.getTime() + 1000 });
    await submitReceipt(client);
    await client.pushRecords([createItemRecord(content)]);
    await client.uploadFile(content);
    clock.advanceTime(999);
    expect(await getTier(client)).toBe('proPlus');
    clock.advanceTime(1);
    expect(await getTier(client)).toBe('free');

    dependencies.quotaBytesByTier.pro = 100;
    setStoreAnswer({ tier: 'pro' });
    clock.advanceTime(DAY_MS);
    expect((await client.downloadFile(content)).body).toEqual(content);
    expect((await client.pullPage()).records).toHaveLength(1);
  });

  it('keeps an expired plan for three days while the store is unreachable', async () => {
    const client = await createSubscriber();
    const spy = spyOnStore().mockRejectedValue(new Error('Timeout'));
    expect((await submitReceipt(client)).status).toBe(503);
    clock.advanceTime(32 * DAY_MS);
    expect(await getTier(client)).toBe('pro');
    clock.advanceTime(DAY_MS);
    expect(await getTier(client)).toBe('free');
    spy.mockRestore();
    clock.advanceTime(DAY_MS);
    expect(await getTier(client)).toBe('pro');
  });
}
