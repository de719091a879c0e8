import { getRecordId } from '@endleaf/contracts/sync/sync-record';
import { getItem } from '../../frontend/src/shared/database/queries/item.queries';
import { RECORD_TABLES } from '../../frontend/src/shared/database/queries/sync-record.queries';
import { linkLibrary } from '../../frontend/src/shared/database/repositories/sync-link.repository';
import { getCoverPath, getItemFilePath } from '../../frontend/src/shared/domain/storage-paths';
import { hasErrorCode } from '../../frontend/src/shared/services/account/backend-error';
import { getBackendSession } from '../../frontend/src/shared/services/account/backend-session';
import { createAppServices } from '../../frontend/src/shared/services/app-services';
import {
  downloadItemFile,
  downloadPendingCovers,
} from '../../frontend/src/shared/services/sync/files/downloads';
import { uploadPendingBlobs } from '../../frontend/src/shared/services/sync/files/uploads';
import { RecordExchange } from '../../frontend/src/shared/services/sync/records/record-exchange';
import { createSeededRandom } from '../../dev/file-builders/seeded-random';
import { DAY_MS } from '../../server/src/durations';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { EditHistory, readUserFields } from './edit-history';
import { configuration, createInProcessBackend, createNetworkAdapters } from './in-process-backend';
import { performUserAction } from './simulated-user';

const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 3);
const STEP_COUNT = 250;
const CLOCK_SKEWS_MS = [0, 3000, -3000, 400 * DAY_MS, -400 * DAY_MS];

function ignoreNetworkError(error) {
  if (!hasErrorCode(error, 'unreachable', 'notFound')) throw error;
}

class SimulatedDevice {
  constructor(simulation) {
    const { backend, random } = simulation;
    this.simulation = simulation;
    this.adapters = createFakeAdapters({
      clock: { getTime: () => backend.clock.getTime() + this.clockSkewMs },
      generateUuid: () =>
        'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
          random.generateInteger(0, 15).toString(16),
        ),
    });
    Object.assign(
      this.adapters,
      createNetworkAdapters(this.adapters.fileStorage, (request) => this.sendRequest(request)),
    );
  }

  /** Keeps only what is persistent, and sets the clock anew. */
  async restartApp() {
    this.clockSkewMs = this.simulation.random.pickElement(CLOCK_SKEWS_MS);
    this.services = await createAppServices({ adapters: this.adapters, configuration });
    this.controller = new AbortController();
    this.exchange = new RecordExchange();
    const account = await getBackendSession(this.services).loadAccount();
    this.context = {
      services: this.services,
      signal: this.controller.signal,
      account,
      onAccountChange: () => undefined,
    };
  }

  async signIn(email) {
    const { backend } = this.simulation;
    await this.restartApp();
    const session = (
      await backend.sendRequest({
        method: 'POST',
        url: '/auth/verify-code',
        payload: await backend.requestCode(email),
      })
    ).json();
    await getBackendSession(this.services).saveSession(session);
    await this.services.database.write((context) => linkLibrary(context, session.account));
    await this.restartApp();
  }

  async sendRequest(request) {
    const { backend, random, delayedRequests, hasFaults } = this.simulation;
    const fault =
      hasFaults &&
      random.generateInteger(1, 3) === 1 &&
      random.pickElement([
        'dropRequest',
        'dropResponse',
        'repeat',
        'delay',
        'crash',
        'concurrentEdit',
      ]);
    if (fault === 'repeat' || fault === 'delay') delayedRequests.push(request);
    if (fault === 'dropRequest' || fault === 'delay') throw new Error('Timeout');
    const response = await backend.sendRequest(request);
    if (fault === 'dropResponse') throw new Error('Timeout');
    if (fault === 'crash') this.controller.abort();
    if (fault === 'concurrentEdit' && request.url.includes('/sync/')) await this.performAction();
    return response;
  }

  async ensureFile(item) {
    const { files } = this.adapters.fileStorage;
    if (!files.has(item.fileUri))
      await downloadItemFile(this.context, { item, onProgress: () => undefined }).catch(
        ignoreNetworkError,
      );
    return files.has(item.fileUri);
  }

  async removeDeletedFiles() {
    for (const row of await this.services.database.db
      .selectFrom('items')
      .select(['fileHash', 'format'])
      .where('deleted', '=', 1)
      .execute())
      this.adapters.fileStorage.files.delete(getItemFilePath(row));
  }

  async performAction() {
    const { history, random, backend } = this.simulation;
    backend.clock.advanceTime(random.generateInteger(10, 2000));
    const fieldsBefore = await readUserFields(this.services.database.db);
    await performUserAction({
      services: this.services,
      random,
      ensureFile: (item) => this.ensureFile(item),
    });
    history.recordAction(fieldsBefore, await readUserFields(this.services.database.db));
    await this.removeDeletedFiles();
  }

  async syncLibrary() {
    if (this.controller.signal.aborted) await this.restartApp();
    try {
      await this.exchange.pullRecords(this.context);
      await this.removeDeletedFiles();
      await this.exchange.pushRecords(this.context);
      await uploadPendingBlobs(this.context, {
        canUploadFiles: true,
        rejectedHashes: new Set(),
        sizesByHash: new Map(),
        onRemainingCountChange: () => undefined,
      });
      await downloadPendingCovers(this.context);
    } catch (error) {
      ignoreNetworkError(error);
    }
    await this.removeDeletedFiles();
  }

  async listRecords() {
    const records = [];
    for (const [entity, { name, decodeRow }] of Object.entries(RECORD_TABLES))
      for (const row of await this.services.database.db.selectFrom(name).selectAll().execute())
        records.push({ entity, value: decodeRow(row) });
    return Object.fromEntries(records.map((record) => [getRecordId(record), record.value]));
  }
}

async function deliverDelayedRequest({ backend, random, delayedRequests }) {
  if (delayedRequests.length > 0)
    await backend.sendRequest(
      delayedRequests.splice(random.generateInteger(0, delayedRequests.length - 1), 1)[0],
    );
}

it.each(Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index))(
  'three devices converge and lose nothing under network faults, restarts and skewed clocks: seed %i',
  async (seed) => {
    const [backend, random, history] = [
      await createInProcessBackend(),
      createSeededRandom(seed),
      new EditHistory(),
    ];
    const simulation = { backend, random, history, delayedRequests: [], hasFaults: true };
    const email = await backend.createSubscriber();
    const devices = [1, 2, 3].map(() => new SimulatedDevice(simulation));
    for (const device of devices) await device.signIn(email);

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const [device, choice] = [random.pickElement(devices), random.generateInteger(1, 100)];
      if (choice <= 60) await device.performAction();
      else if (choice <= 90) await device.syncLibrary();
      else if (choice <= 97) await deliverDelayedRequest(simulation);
      else await device.restartApp();
    }
    simulation.hasFaults = false;
    for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
      for (const device of devices) await device.syncLibrary();
      while (simulation.delayedRequests.length > 0) await deliverDelayedRequest(simulation);
    }
    const newDevice = new SimulatedDevice(simulation);
    await newDevice.signIn(email);
    await newDevice.syncLibrary();

    const { db } = newDevice.services.database;
    expect(history.unreplacedValues.size).toBeGreaterThan(30);
    expect(history.listViolations(await readUserFields(db))).toEqual([]);
    const expectedRecords = await newDevice.listRecords();
    const annotations = await db
      .selectFrom('annotations')
      .select('itemId')
      .where('deleted', '=', 0)
      .execute();
    const requiredItemIds = new Set([
      ...history.listImportedItemIds(),
      ...annotations.map(({ itemId }) => itemId),
    ]);
    for (const device of [...devices, newDevice]) {
      expect(await device.listRecords()).toEqual(expectedRecords);
      expect(
        await device.services.database.db.selectFrom('syncOutbox').selectAll().execute(),
      ).toEqual([]);
      for (const itemId of requiredItemIds) {
        const item = await getItem(device.services.database.db, { itemId });
        expect(item).toMatchObject({
          syncState: 'synced',
          coverUri: getCoverPath(item?.coverHash),
        });
        expect([
          await device.ensureFile(item),
          device.adapters.fileStorage.files.has(item.coverUri),
        ]).toEqual([true, true]);
      }
    }
    await backend.close();
  },
);
