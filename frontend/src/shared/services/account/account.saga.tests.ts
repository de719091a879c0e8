import { createFakeReceipt } from '../../../../../dev/backend/fake-receipt';
import { DAY_MS } from '../../../../../server/src/durations';
import { createEmail } from '../../../../../test/support/api-client';
import { createAnnotationRecord } from '../../../../../test/support/sync-records';
import { waitUntil } from '../../../../../test/support/wait-until';
import { backend, startDevice, startSyncedDevice } from '../../../../../test/sync/synced-devices';
import { saveAnnotation } from '../../database/repositories/annotation.repository';
import { deleteItem } from '../../database/repositories/item.repository';
import { purchasePlan } from '../billing/billing.thunks';
import { accountSwitchConfirmed } from '../sync/sync.slice';
import { selectRejectedEmail } from './account.slice';
import { deleteAccount, signOut } from './account.thunks';

it('refreshes its token, and asks for sign-in once the session has expired', async () => {
  const { device, email } = await startSyncedDevice();
  for (let index = 0; index < 2; index += 1) {
    const previousSession = device.adapters.secureStorage.values.get('session');
    backend.clock.advanceTime(80 * DAY_MS);
    await device.restartApp();
    await waitUntil(() => device.adapters.secureStorage.values.get('session') !== previousSession);
    await device.syncRecords();
    expect(device.getAccount().email).toBe(email);
  }
  const itemId = await device.importBook('Queued');
  backend.clock.advanceTime(91 * DAY_MS);
  await device.syncRecords();
  expect([device.getAccount(), selectRejectedEmail(device.store.getState())]).toEqual([
    null,
    email,
  ]);
  await device.signIn(email);
  await device.waitForSyncState(itemId, 'synced');
});

it('sends nothing to a different account before confirmation, and never a deletion', async () => {
  const { device, itemId } = await startSyncedDevice();
  await device.store.dispatch(signOut());
  expect(device.adapters.secureStorage.values.size).toBe(0);
  await device.services.database.write((context) => deleteItem(context, { itemId }));
  const keptId = await device.importBook('Kept');
  device.sendRequest.mockClear();
  await device.signIn(await backend.createSubscriber());
  await waitUntil(() => device.getActivity().phase === 'awaitingConfirmation');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(device.countRequests(/sync|files/)).toBe(0);
  device.store.dispatch(accountSwitchConfirmed());
  await device.waitForSyncState(keptId, 'synced');
  expect(JSON.stringify(device.sendRequest.mock.calls)).not.toContain(itemId);
});

it('stores no response that arrives after signing out', async () => {
  const { email, itemId } = await startSyncedDevice();
  const other = await startDevice();
  other.sendRequest.mockImplementation(async (request) => {
    const response = await backend.sendRequest(request);
    if (request.url.endsWith('pull')) await other.store.dispatch(signOut());
    return response;
  });
  await other.signIn(email);
  await waitUntil(() => other.countRequests(/sign-out/) === 1);
  await jest.advanceTimersByTimeAsync(120_000);
  expect([await other.getItem(itemId), other.countRequests(/sync/)]).toEqual([null, 1]);
});

it('activates a purchase that was made while the server was unreachable', async () => {
  const device = await startDevice();
  const { billingClient } = device.adapters;
  await device.signIn(createEmail());
  const entitlement = { tier: 'pro', receipt: createFakeReceipt({ tier: 'pro', purchaseId: '1' }) };
  billingClient.purchase = async () => {
    billingClient.currentEntitlement = async () => entitlement;
    return { outcome: 'purchased', entitlement };
  };
  device.sendRequest.mockRejectedValue(new Error('Timeout'));
  expect(
    await device.store.dispatch(
      purchasePlan({ plan: { tier: 'pro' }, account: device.getAccount() }),
    ),
  ).toBe('activationDelayed');
  await jest.advanceTimersByTimeAsync(1000);
  device.sendRequest.mockImplementation(backend.sendRequest);
  await jest.advanceTimersByTimeAsync(2000);
  await waitUntil(() => device.getAccount().tier === 'pro');
});

it('sells no second plan to an account that subscribed in another store', async () => {
  const { device } = await startSyncedDevice();
  expect(
    await device.store.dispatch(
      purchasePlan({ plan: { tier: 'proPlus' }, account: device.getAccount() }),
    ),
  ).toBe('managedElsewhere');
});

it('pushes again, after signing in, a record that the server acknowledged and then lost', async () => {
  const { device, email } = await startSyncedDevice();
  await device.store.dispatch(signOut());
  const lostId = await device.importBook('Newer than the backup');
  await device.services.database.db.deleteFrom('syncOutbox').execute();
  await device.signIn(email);
  await device.waitForSyncState(lostId, 'synced');
  const other = await startDevice();
  await other.signIn(email);
  await other.waitForSyncState(lostId, 'synced');
  expect(await other.prepareItem(lostId)).toBeNull();
});

it('restores no annotated item that was deleted elsewhere while it was signed out', async () => {
  const { device, email, itemId } = await startSyncedDevice();
  await device.services.database.write((context) =>
    saveAnnotation(context, createAnnotationRecord({ itemId }).value),
  );
  await device.syncRecords();
  await device.store.dispatch(signOut());
  const other = await startDevice();
  await other.signIn(email);
  await other.waitForSyncState(itemId, 'synced');
  await other.services.database.write((context) => deleteItem(context, { itemId }));
  await other.syncRecords();
  await device.signIn(email);
  await device.syncRecords();
  await other.syncRecords();
  expect([await device.getItem(itemId), await other.getItem(itemId)]).toEqual([null, null]);
});

it('keeps the library, and shows no item as synced, after the account is deleted', async () => {
  const { device, itemId } = await startSyncedDevice();
  await device.store.dispatch(deleteAccount());
  expect((await device.getItem(itemId)).syncState).toBe('local');
  expect(await device.prepareItem(itemId)).toBeNull();
});
