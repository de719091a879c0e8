import { findHighestTier, getPlanTier } from '@endleaf/contracts/api/account';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { secureUrlSchema } from '../../../configuration';
import { MINUTE_MS } from '../../../durations';
import type { ReceiptVerifier } from '../../receipt-verifier';
import { fetchPurchase, requestStore } from '../../store-request';

export interface GooglePlayOptions {
  apiUrl: string;
  packageName: string;
  /** The content of a service account's JSON key file. */
  serviceAccountJson: string;
}

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A cancelled subscription lasts until the end of its paid period. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: secureUrlSchema,
});
const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.string().transform(Date.parse).default(0) }),
  ),
});

/** Returns a function that yields an OAuth 2.0 access token and reuses it until it expires. */
async function createAccessTokenProvider(
  serviceAccountJson: string,
): Promise<() => Promise<string>> {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(serviceAccountJson));
  const privateKey = await importPKCS8(serviceAccount.private_key, 'RS256');
  let cachedToken = { value: '', expiresAt: 0 };

  return async () => {
    if (cachedToken.expiresAt > Date.now() + MINUTE_MS) return cachedToken.value;
    const assertion = await new SignJWT({ scope: API_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const response = accessTokenSchema.parse(
      await requestStore(serviceAccount.token_uri, { method: 'POST', body }),
    );
    cachedToken = {
      value: response.access_token,
      expiresAt: Date.now() + response.expires_in * 1000,
    };
    return cachedToken.value;
  };
}

/** Uses the Google Play Developer API's purchases.subscriptionsv2.get. */
export async function createGooglePlayVerifier({
  apiUrl,
  packageName,
  serviceAccountJson,
}: GooglePlayOptions): Promise<ReceiptVerifier> {
  const getAccessToken = await createAccessTokenProvider(serviceAccountJson);
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  return {
    async verifyReceipt({ token }) {
      const accessToken = await getAccessToken();
      const tokenPath = `tokens/${encodeURIComponent(token)}`;
      const body = await fetchPurchase(`${purchasesUrl}/subscriptionsv2/${tokenPath}`, accessToken);
      if (body === null) return null;
      const purchase = purchaseSchema.parse(body);
      const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
      const lineItem = findHighestTier(
        purchase.lineItems.map((item) => ({
          ...item,
          tier: isEntitled && item.expiryTime > Date.now() ? getPlanTier(item.productId) : 'free',
        })),
      );
      if (!lineItem) return null;
      // Google Play refunds a purchase that is not acknowledged within three days.
      if (
        lineItem.tier !== 'free' &&
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
      ) {
        await requestStore(
          `${purchasesUrl}/subscriptions/${lineItem.productId}/${tokenPath}:acknowledge`,
          {
            method: 'POST',
            headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
            body: '{}',
          },
        );
      }
      return {
        token,
        tier: lineItem.tier,
        expiresAt: lineItem.expiryTime,
        purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        replacedToken: purchase.linkedPurchaseToken ?? null,
      };
    },
  };
}
