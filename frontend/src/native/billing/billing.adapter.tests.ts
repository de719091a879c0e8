import { createBillingClient } from './billing.adapter';

const createPurchase = (productId) => ({
  productId,
  store: 'googlePlay',
  token: `token-${productId}`,
});

describe('createBillingClient', () => {
  it('lists plans in ascending order with parsed periods', async () => {
    const client = createBillingClient({
      getProducts: async () => [
        { productId: 'endleaf.pro_plus', displayPrice: '49,99 €', billingPeriod: 'P1Y' },
        { productId: 'endleaf.pro', displayPrice: '5,99 €', billingPeriod: 'P3M' },
      ],
    });
    expect(await client.getPlans()).toEqual([
      {
        planId: 'endleaf.pro',
        tier: 'pro',
        displayPrice: '5,99 €',
        period: { unit: 'month', count: 3 },
      },
      {
        planId: 'endleaf.pro_plus',
        tier: 'proPlus',
        displayPrice: '49,99 €',
        period: { unit: 'year', count: 1 },
      },
    ]);
  });

  it('selects the highest tier and ignores unknown products', async () => {
    const client = createBillingClient({
      getActivePurchases: async () => ['endleaf.pro', 'endleaf.pro_plus'].map(createPurchase),
      restorePurchases: async () => [createPurchase('other')],
    });
    expect(await client.currentEntitlement()).toEqual({
      tier: 'proPlus',
      receipt: { store: 'googlePlay', token: 'token-endleaf.pro_plus' },
    });
    expect(await client.restore()).toEqual({ tier: 'free' });
  });

  it('attaches the user id to a purchase and reports each outcome', async () => {
    const purchaseProduct = jest
      .fn()
      .mockResolvedValueOnce({ outcome: 'cancelled' })
      .mockResolvedValueOnce({ outcome: 'purchased', purchase: createPurchase('endleaf.pro') });
    const client = createBillingClient({ purchaseProduct });
    expect(await client.purchase('endleaf.pro', { userId: 'user' })).toEqual({
      outcome: 'cancelled',
    });
    expect(await client.purchase('endleaf.pro', { userId: 'user' })).toMatchObject({
      entitlement: { tier: 'pro' },
    });
    expect(purchaseProduct).toHaveBeenCalledWith('endleaf.pro', 'user');
  });
});
