import { z } from 'zod';
import { timestampSchema } from '../primitives';

/** In ascending order of quota. */
export const PAID_TIERS = ['pro', 'proPlus'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];
export const TIERS = ['free', ...PAID_TIERS] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_QUOTA_BYTES: Readonly<Record<Tier, number>> = {
  free: 0,
  pro: 5_000_000_000,
  proPlus: 25_000_000_000,
};

/** The subscription product ids, which are the same in both stores. */
export const PLAN_IDS: Readonly<Record<PaidTier, string>> = {
  pro: 'endleaf.pro',
  proPlus: 'endleaf.pro_plus',
};

export function getPlanTier(planId: string): Tier {
  return PAID_TIERS.find((tier) => PLAN_IDS[tier] === planId) ?? 'free';
}

export function findHighestTier<Entry extends { tier: Tier }>(
  entries: readonly Entry[],
): Entry | undefined {
  return [...entries].sort(
    (left, right) => TIERS.indexOf(right.tier) - TIERS.indexOf(left.tier),
  )[0];
}

export const accountSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  tier: z.enum(TIERS),
  quotaBytes: z.number().int(),
  usedBytes: z.number().int(),
  lastSyncAt: timestampSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const receiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  /** App Store: the original transaction id. Google Play: the purchase token. */
  token: z.string().regex(/^\w[\x21-\x7e]{0,1999}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;
