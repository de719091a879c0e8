// Writes the current version's fixture. Usage: npx tsx test/released/write-fixture.ts
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { selectAccount } from '../../frontend/src/shared/services/account/account.slice';
import { signIn } from '../../frontend/src/shared/services/account/account.thunks';
import { version } from '../../package.json';
import { findPostgresBinDirectory, startPostgres } from '../support/postgres';
import { waitUntil } from '../support/wait-until';
import { describeLocalData, describeSyncedData, listItems } from './describe-library';
import { addNote, populateLibrary } from './populate-library';
import {
  getFixturePaths,
  startBackend,
  startDevice,
  writeFixtureFile,
  writeJsonFile,
} from './release-fixture';

const paths = getFixturePaths(version);

/** Omits psql commands and session settings, so that the driver loads it into any server version. */
function dumpDatabase(databaseUrl: string) {
  return execFileSync(
    path.join(findPostgresBinDirectory() ?? '', 'pg_dump'),
    ['--column-inserts', '--no-owner', '--no-privileges', databaseUrl],
    { encoding: 'utf8' },
  ).replace(/^((--|\\|SET |SELECT pg_catalog\.set_config).*)?\n/gm, '');
}

async function writeDeviceFixture(backend: Awaited<ReturnType<typeof startBackend>>) {
  const device = await startDevice(backend);
  const { crashReporter, networkMonitor } = device.adapters;
  try {
    const itemIds = await populateLibrary(device);
    networkMonitor.setState({ isOnline: true });
    await device.store.dispatch(
      signIn(await backend.requestCode(await backend.createSubscriber())),
    );
    await waitUntil(async () =>
      (await listItems(device)).every(({ syncState }) => syncState === 'synced'),
    );
    networkMonitor.setState({ isOnline: false });
    await addNote(device, itemIds.epub, 'Written offline, and still queued', 30);
    writeJsonFile(paths.expected, {
      email: selectAccount(device.store.getState())?.email,
      synced: await describeSyncedData(device),
      local: await describeLocalData(device),
    });
  } finally {
    await device.stop();
  }
  if (crashReporter.reportedErrors.length > 0)
    throw new AggregateError(crashReporter.reportedErrors, 'The app reported errors');
  device.exportStorage(paths);
}

async function writeFixture() {
  const postgres = await startPostgres();
  try {
    rmSync(paths.directory, { recursive: true, force: true });
    const backend = await startBackend(postgres.databaseUrl, paths.serverBlobs);
    await writeDeviceFixture(backend).finally(backend.close);
    writeFixtureFile(paths.serverDump, dumpDatabase(postgres.databaseUrl));
  } finally {
    await postgres.stop();
  }
}

void writeFixture();
