import { PAID_TIERS, type PaidTier, type Receipt } from '@endleaf/contracts/api/account';

interface FakePurchase {
  tier: PaidTier;
  purchaseId: string;
}

export function createFakeReceipt({ tier, purchaseId }: FakePurchase): Receipt {
  return { store: 'googlePlay', token: `${tier}.${purchaseId}` };
}

export function parseFakeReceipt(token: string): FakePurchase | null {
  const [tierName, purchaseId] = token.split('.');
  const tier = PAID_TIERS.find((name) => name === tierName);
  return tier && purchaseId ? { tier, purchaseId } : null;
}
