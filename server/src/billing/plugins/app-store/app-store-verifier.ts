import { findHighestTier, getPlanTier } from '@endleaf/contracts/api/account';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { ReceiptVerifier, VerifiedSubscription } from '../../receipt-verifier';
import { fetchPurchase } from '../../store-request';

export interface AppStoreOptions {
  /** Asked in order until one knows the transaction. */
  apiUrls: string[];
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
}

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

// These payloads come from Apple over TLS and never from a device, so decoding them is enough.
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  bundleId: z.string(),
  data: z.array(z.object({ lastTransactions: z.array(transactionSchema) })),
});

function convertTransaction({
  originalTransactionId,
  status,
  signedTransactionInfo,
  signedRenewalInfo,
}: z.infer<typeof transactionSchema>): VerifiedSubscription {
  const { productId, expiresDate, appAccountToken } = signedTransactionInfo;
  return {
    token: originalTransactionId,
    tier: [ACTIVE_STATUS, GRACE_PERIOD_STATUS].includes(status) ? getPlanTier(productId) : 'free',
    expiresAt: Math.max(expiresDate, signedRenewalInfo.gracePeriodExpiresDate ?? 0),
    purchaserId: appAccountToken?.toLowerCase() ?? null,
    replacedToken: null,
  };
}

/** Uses the App Store Server API's Get All Subscription Statuses. */
export async function createAppStoreVerifier({
  apiUrls,
  bundleId,
  issuerId,
  keyId,
  privateKeyPem,
}: AppStoreOptions): Promise<ReceiptVerifier> {
  const privateKey = await importPKCS8(privateKeyPem, 'ES256');
  return {
    async verifyReceipt({ token }) {
      const bearerToken = await new SignJWT({ bid: bundleId })
        .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
        .setIssuer(issuerId)
        .setAudience('appstoreconnect-v1')
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(privateKey);
      for (const apiUrl of apiUrls) {
        const body = await fetchPurchase(
          `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(token)}`,
          bearerToken,
        );
        if (body === null) continue;
        const response = statusResponseSchema.parse(body);
        if (response.bundleId !== bundleId) return null;
        const transactions = response.data.flatMap((group) => group.lastTransactions);
        return findHighestTier(transactions.map(convertTransaction)) ?? null;
      }
      return null;
    },
  };
}
