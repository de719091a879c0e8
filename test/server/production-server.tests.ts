import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { createApiClient, findSignInCode } from '../support/api-client';
import { queryPostgres } from '../support/postgres';
import { startProductionBackend } from '../support/production-backend';
import { computeHash, createItemRecord } from '../support/sync-records';
import { waitUntil } from '../support/wait-until';

describe('the production build', () => {
  let backend;
  let instances;
  let client;

  beforeAll(async () => {
    backend = await startProductionBackend();
    instances = await Promise.all([backend.startInstance(), backend.startInstance()]);
    client = await backend.createSubscriber({ urls: [instances[0].url] });
  });
  afterAll(() => backend.stop());

  it('names each faulty variable without its value', async () => {
    const { message } = await backend
      .startInstance({ DATABASE_URL: '', HASH_SECRET: 'short-secret' })
      .catch((error) => error);
    expect(message).toMatch(/DATABASE_URL: Required\n {2}HASH_SECRET: .*32/);
    expect(message).not.toContain('short-secret');
  });

  it('mails codes by SMTP, and stores neither codes nor tokens', async () => {
    expect(backend.mailbox[0].text).toContain('From: Endleaf <sign-in@example.com>');
    const rows = await queryPostgres(
      backend.environment.DATABASE_URL,
      'SELECT code_digest, token_digest FROM sign_in_codes, sessions',
    );
    expect(rows).toHaveLength(1);
    for (const secret of [
      findSignInCode(backend.mailbox, client.email),
      client.headers.authorization.slice(7),
    ])
      expect(JSON.stringify(rows)).not.toContain(secret);
  });

  it("refuses the fake billing client's receipt", async () => {
    expect(
      (
        await client.sendRequest('POST', '/account/receipt', {
          store: 'googlePlay',
          token: 'proPlus.1',
        })
      ).status,
    ).toBe(422);
  });

  it('recovers when PostgreSQL drops its connections', async () => {
    await queryPostgres(
      backend.environment.DATABASE_URL,
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND pid != pg_backend_pid()',
    );
    for (const { url } of instances)
      await waitUntil(
        async () =>
          (await createApiClient([url]).sendRequest('GET', '/health')).body.status === 'ok',
      );
    expect((await client.getAccount()).tier).toBe('pro');
  });

  it('finishes an upload before it shuts down, and another instance serves the file', async () => {
    const content = Buffer.alloc(100_000, 'content');
    await client.pushRecords([createItemRecord(content)]);
    const request = createHttpRequest(`${instances[1].url}/files/${computeHash(content)}`, {
      method: 'PUT',
      headers: { ...client.headers, 'content-length': content.length },
    });
    request.write(content.subarray(0, 1000));
    await waitUntil(() => readdirSync(backend.environment.BLOB_DIRECTORY).length > 0);
    const exitCode = instances[1].stop();
    await waitUntil(() => instances[1].getLog().includes('Shutting down'));
    const [response] = await once(request.end(content.subarray(1000)), 'response');
    expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
    expect((await client.downloadFile(content)).body.equals(content)).toBe(true);
  });
});
