import { generateKeyPairSync, type KeyObject, randomUUID, verify } from 'node:crypto';
import createFastify from 'fastify';

const APP_ID = 'app.endleaf';
const PLAY_PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

type JsonObject = Record<string, unknown>;
type TokenRoute = { Params: { token: string } };

function encodeJws(payload: object) {
  return [{ alg: 'ES256' }, payload, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

/** Checks the signature, a lifetime of at most an hour, and the expected header and claim values. */
function isValidJwt(jwt: string, key: KeyObject, expectedFields: JsonObject) {
  const [header = '', payload = '', signature = ''] = jwt.split('.');
  if (
    !verify(
      'sha256',
      Buffer.from(`${header}.${payload}`),
      { key, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    )
  )
    return false;
  const fields = Object.assign(
    {},
    ...[header, payload].map((part) => JSON.parse(Buffer.from(part, 'base64url').toString())),
  );
  return (
    fields.exp * 1000 > Date.now() &&
    fields.exp - fields.iat <= 3600 &&
    Object.entries(expectedFields).every(([name, value]) => fields[name] === value)
  );
}

function exportPem(privateKey: KeyObject) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export function createPlayPurchase({
  productId = 'endleaf.pro',
  expiresAt = Date.now() + 86_400_000,
  ...fields
}: { productId?: string; expiresAt?: number } & JsonObject = {}) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [
      {
        productId,
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
      },
    ],
    ...fields,
  };
}

/** The subscription endpoints of both stores, written from their documentation, with keys generated per run. */
export async function startStoreApiMock() {
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const [issuerId, keyId, accessToken, clientEmail] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    'verifier@example.com',
  ];
  /** By `<environment>/<transaction id>`. */
  const appStoreSubscriptions = new Map<
    string,
    { status: number; bundleId?: string; transaction: JsonObject; renewal?: JsonObject }
  >();
  const playPurchases = new Map<string, JsonObject>();
  const state = { isUnavailable: false };
  const server = createFastify({ forceCloseConnections: true });
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(String(body))),
  );
  server.addHook('onRequest', async (_request, reply) =>
    state.isUnavailable ? reply.code(500).send() : undefined,
  );

  server.get<{ Params: { environment: string; token: string } }>(
    '/:environment/inApps/v1/subscriptions/:token',
    async ({ headers, params }, reply) => {
      const expectedFields = {
        alg: 'ES256',
        typ: 'JWT',
        kid: keyId,
        iss: issuerId,
        aud: 'appstoreconnect-v1',
        bid: APP_ID,
      };
      if (
        !isValidJwt(
          headers.authorization?.replace('Bearer ', '') ?? '',
          appleKeys.publicKey,
          expectedFields,
        )
      )
        return reply.code(401).send();
      const subscription = appStoreSubscriptions.get(`${params.environment}/${params.token}`);
      if (!subscription)
        return reply
          .code(404)
          .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      const { status, bundleId = APP_ID, transaction, renewal = {} } = subscription;
      const lastTransaction = {
        status,
        originalTransactionId: transaction.originalTransactionId,
        signedTransactionInfo: encodeJws(transaction),
        signedRenewalInfo: encodeJws(renewal),
      };
      return {
        environment: params.environment,
        bundleId,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
      };
    },
  );

  server.post<{ Body: URLSearchParams }>('/token', async ({ body }, reply) => {
    const expectedFields = {
      alg: 'RS256',
      iss: clientEmail,
      aud: `${server.listeningOrigin}/token`,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    };
    const isGranted =
      body.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      isValidJwt(body.get('assertion') ?? '', googleKeys.publicKey, expectedFields);
    return isGranted
      ? { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 }
      : reply.code(400).send({ error: 'invalid_grant' });
  });
  await server.register(
    async (play) => {
      play.addHook('onRequest', async ({ headers }, reply) =>
        headers.authorization === `Bearer ${accessToken}` ? undefined : reply.code(401).send(),
      );
      play.get<TokenRoute>(
        '/subscriptionsv2/tokens/:token',
        async ({ params }, reply) =>
          playPurchases.get(params.token) ??
          reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } }),
      );
      play.post<TokenRoute>(
        '/subscriptions/:productId/tokens/:token',
        async ({ params }, reply) => {
          const [token = '', method] = params.token.split(':');
          const purchase = playPurchases.get(token);
          if (!purchase || method !== 'acknowledge') return reply.code(404).send();
          purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
          return reply.code(204).send();
        },
      );
    },
    { prefix: PLAY_PURCHASES_PATH },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const serviceAccount = {
    type: 'service_account',
    client_email: clientEmail,
    private_key: exportPem(googleKeys.privateKey),
    token_uri: `${url}/token`,
  };
  return {
    state,
    appStoreSubscriptions,
    playPurchases,
    appStoreOptions: {
      apiUrls: [`${url}/Production`, `${url}/Sandbox`],
      bundleId: APP_ID,
      issuerId,
      keyId,
      privateKeyPem: exportPem(appleKeys.privateKey),
    },
    googlePlayOptions: {
      apiUrl: url,
      packageName: APP_ID,
      serviceAccountJson: JSON.stringify(serviceAccount),
    },
    stop: () => server.close(),
  };
}
