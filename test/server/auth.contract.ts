import { DAY_MS, MINUTE_MS } from '../../server/src/durations';
import { createApiClient, createEmail, findSignInCode } from '../support/api-client';
import { computeHash, createItemRecord } from '../support/sync-records';

const FILE_PATH = `/files/${computeHash('')}`;
const SUBSCRIBER_ROUTES = [
  ['POST', '/sync/push'],
  ['POST', '/sync/pull'],
  ['PUT', FILE_PATH],
  ['GET', FILE_PATH],
];
const SESSION_ROUTES = [
  ['GET', '/account'],
  ['DELETE', '/account'],
  ['POST', '/account/receipt'],
  ['POST', '/auth/refresh'],
  ['POST', '/auth/sign-out'],
];

export function describeAuthContract({
  anonymousClient,
  clock,
  createSubscriber,
  dependencies,
  logLines,
  signIn,
  urls,
}) {
  const requestCode = (email) =>
    anonymousClient.sendRequest('POST', '/auth/request-code', { email });
  const verifyCode = async (body) =>
    (await anonymousClient.sendRequest('POST', '/auth/verify-code', body)).status;
  const getAccountStatus = async (client) => (await client.sendRequest('GET', '/account')).status;

  async function receiveCode(email = createEmail()) {
    await requestCode(email);
    return { email, code: findSignInCode(dependencies.mailbox, email) };
  }

  it('accepts a six-digit code exactly once, also under concurrent attempts', async () => {
    const credentials = await receiveCode();
    expect(credentials.code).toMatch(/^\d{6}$/);
    const statuses = await Promise.all([1, 2, 3, 4].map(() => verifyCode(credentials)));
    expect(statuses.sort()).toEqual([200, 400, 400, 400]);
  });

  it('expires a code after 10 minutes', async () => {
    const [first, second] = [await receiveCode(), await receiveCode()];
    clock.advanceTime(10 * MINUTE_MS - 1);
    expect(await verifyCode(first)).toBe(200);
    clock.advanceTime(1);
    expect(await verifyCode(second)).toBe(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await receiveCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(
      Array.from({ length: attemptCount }, () => verifyCode({ email, code: wrongCode })),
    );
    expect(await verifyCode({ email, code })).toBe(expectedStatus);
  });

  it("refuses another address's code", async () => {
    expect(await verifyCode({ ...(await receiveCode()), email: createEmail() })).toBe(400);
  });

  it('limits code requests across instances until the window ends', async () => {
    const email = createEmail();
    const responses = await Promise.all(Array.from({ length: 8 }, () => requestCode(email)));
    const refusals = responses.filter(({ status }) => status === 429);
    expect(refusals.map(({ headers }) => headers['retry-after'])).toEqual(['900', '900', '900']);
    clock.advanceTime(15 * MINUTE_MS);
    expect((await requestCode(email)).status).toBe(204);
  });

  it('treats spellings of one address as one account', async () => {
    const client = await signIn();
    const email = ` ${client.email.toUpperCase()} `;
    await requestCode(email);
    const code = findSignInCode(dependencies.mailbox, client.email);
    const { account } = await anonymousClient.requestJson('POST', '/auth/verify-code', {
      email,
      code,
    });
    expect(account).toEqual(await client.getAccount());
    expect(account).toMatchObject({
      email: client.email,
      tier: 'free',
      quotaBytes: 0,
      usedBytes: 0,
    });
  });

  it.each([
    '',
    'name',
    'name@host',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    5,
  ])('refuses the address %j', async (email) => {
    expect(await requestCode(email)).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest' },
    });
  });

  it('keeps a token valid until its successor is used', async () => {
    const client = await signIn();
    clock.advanceTime(89 * DAY_MS);
    const { token } = await client.requestJson('POST', '/auth/refresh');
    const refreshedClient = createApiClient(urls, { authorization: `Bearer ${token}` });
    expect(await getAccountStatus(client)).toBe(200);
    clock.advanceTime(89 * DAY_MS);
    expect(await getAccountStatus(refreshedClient)).toBe(200);
    expect(await getAccountStatus(client)).toBe(401);
    clock.advanceTime(DAY_MS);
    expect(await getAccountStatus(refreshedClient)).toBe(401);
  });

  it('revokes only the session that signs out', async () => {
    const client = await signIn();
    const otherDevice = await signIn(client.email);
    await client.requestJson('POST', '/auth/sign-out');
    expect([await getAccountStatus(client), await getAccountStatus(otherDevice)]).toEqual([
      401, 200,
    ]);
  });

  it.each([...SESSION_ROUTES, ...SUBSCRIBER_ROUTES])(
    'requires a session for %s %s',
    async (method, path) => {
      for (const client of [
        anonymousClient,
        createApiClient(urls, { authorization: 'Bearer unknown' }),
      ])
        expect((await client.sendRequest(method, path)).status).toBe(401);
    },
  );

  it.each(SUBSCRIBER_ROUTES)('requires a plan for %s %s', async (method, path) => {
    expect((await (await signIn()).sendRequest(method, path)).status).toBe(402);
  });

  it('deletes an account with its sessions, records and files, and releases its receipt', async () => {
    const [client, content] = [await createSubscriber(), Buffer.from('file')];
    await client.pushRecords([createItemRecord(content)]);
    await client.uploadFile(content);
    expect(client.countBlobs()).toBe(1);
    await client.requestJson('DELETE', '/account');
    expect([await getAccountStatus(client), client.countBlobs()]).toEqual([401, 0]);
    expect(
      await dependencies.dataStore.records.listChanges({
        accountId: client.userId,
        cursor: 0,
        limit: 1,
      }),
    ).toEqual([]);
    const successor = await signIn(client.email);
    await successor.requestJson('POST', '/account/receipt', client.receipt);
    expect(await successor.pullPage()).toMatchObject({
      records: [],
      blobs: [],
      account: { usedBytes: 0 },
    });
  });

  it('logs no address, token, query or file hash', async () => {
    const client = await createSubscriber();
    logLines.length = 0;
    jest
      .spyOn(dependencies.mailer, 'sendMail')
      .mockRejectedValue(new Error(`Recipient refused: ${client.email}`));
    expect((await requestCode(client.email)).status).toBe(503);
    for (const path of ['/lookup?title=PrivateTitle', '/PrivateTitle', FILE_PATH])
      await client.sendRequest('GET', path);
    const log = logLines.join('');
    expect(log).toContain('Mail delivery failed');
    expect(log).toContain('"route":"/lookup"');
    for (const text of [
      client.email,
      client.headers.authorization.slice(7),
      'PrivateTitle',
      FILE_PATH,
      '127.0.0.1',
    ])
      expect(log).not.toContain(text);
  });
}
