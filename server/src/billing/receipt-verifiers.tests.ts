import { createPlayPurchase, startStoreApiMock } from '../../../test/fakes/store-api-mock';
import { createAppStoreVerifier } from './plugins/app-store/app-store-verifier';
import { createGooglePlayVerifier } from './plugins/google-play/google-play-verifier';

const expiresAt = Date.now() + 86_400_000;
let store;
let verifiers;

beforeAll(async () => {
  store = await startStoreApiMock();
  verifiers = {
    appStore: await createAppStoreVerifier(store.appStoreOptions),
    googlePlay: await createGooglePlayVerifier(store.googlePlayOptions),
  };
});
afterEach(() => void (store.state.isUnavailable = false));
afterAll(() => store.stop());

it.each(['appStore', 'googlePlay'])(
  '%s distinguishes an unknown purchase from an outage',
  async (name) => {
    expect(await verifiers[name].verifyReceipt({ token: 'unknown/token?' })).toBeNull();
    store.state.isUnavailable = true;
    await expect(verifiers[name].verifyReceipt({ token: '1' })).rejects.toThrow('status=500');
  },
);

describe('App Store', () => {
  const transaction = {
    originalTransactionId: '100',
    productId: 'endleaf.pro_plus',
    expiresDate: expiresAt,
    appAccountToken: 'ABC',
  };

  it.each([
    [{ status: 1 }, { token: '100', tier: 'proPlus', expiresAt, purchaserId: 'abc' }],
    [{ status: 2 }, { tier: 'free' }],
    [{ status: 3 }, { tier: 'free' }],
    [
      { status: 4, renewal: { gracePeriodExpiresDate: expiresAt + 5 } },
      { tier: 'proPlus', expiresAt: expiresAt + 5 },
    ],
    [{ status: 5 }, { tier: 'free' }],
  ])('converts status case %#', async (fields, expected) => {
    store.appStoreSubscriptions.set('Production/101', { transaction, ...fields });
    expect(await verifiers.appStore.verifyReceipt({ token: '101' })).toMatchObject(expected);
  });

  it("refuses another app's subscription", async () => {
    store.appStoreSubscriptions.set('Production/102', {
      status: 1,
      transaction,
      bundleId: 'com.example.other',
    });
    expect(await verifiers.appStore.verifyReceipt({ token: '102' })).toBeNull();
  });

  it('accepts a sandbox purchase only when the sandbox is configured', async () => {
    store.appStoreSubscriptions.set('Sandbox/103', { status: 1, transaction });
    const productionVerifier = await createAppStoreVerifier({
      ...store.appStoreOptions,
      apiUrls: store.appStoreOptions.apiUrls.slice(0, 1),
    });
    expect(await productionVerifier.verifyReceipt({ token: '103' })).toBeNull();
    expect(await verifiers.appStore.verifyReceipt({ token: '103' })).toMatchObject({
      tier: 'proPlus',
    });
  });

  it('treats refused credentials as an outage', async () => {
    const verifier = await createAppStoreVerifier({ ...store.appStoreOptions, keyId: 'revoked' });
    await expect(verifier.verifyReceipt({ token: '101' })).rejects.toThrow('status=401');
  });
});

describe('Google Play', () => {
  it.each([
    [{}, 'pro'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' }, 'pro'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_CANCELED' }, 'pro'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_CANCELED', expiresAt: 1000 }, 'free'],
    [{ subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' }, 'free'],
    [
      {
        subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
        lineItems: [{ productId: 'endleaf.pro' }],
      },
      'free',
    ],
    [{ productId: 'other' }, 'free'],
  ])('maps %j to %s, and acknowledges only a paid purchase', async (fields, expectedTier) => {
    const purchase = createPlayPurchase(fields);
    store.playPurchases.set('token', purchase);
    expect((await verifiers.googlePlay.verifyReceipt({ token: 'token' })).tier).toBe(expectedTier);
    expect(purchase.acknowledgementState.endsWith('PENDING')).toBe(expectedTier === 'free');
  });

  it('reports the expiry, the purchaser and the replaced subscription', async () => {
    store.playPurchases.set(
      'new',
      createPlayPurchase({
        expiresAt,
        linkedPurchaseToken: 'old',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: 'user' },
      }),
    );
    expect(await verifiers.googlePlay.verifyReceipt({ token: 'new' })).toEqual({
      token: 'new',
      tier: 'pro',
      expiresAt,
      purchaserId: 'user',
      replacedToken: 'old',
    });
  });
});
