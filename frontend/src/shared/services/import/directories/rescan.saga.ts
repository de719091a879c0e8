import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, all, call, put, type SagaGenerator, take } from 'typed-redux-saga';
import { listWatchedDirectories } from '../../../database/queries/import.queries';
import { setWatchedDirectoryStatus } from '../../../database/repositories/watched-directory.repository';
import type { WatchedDirectory } from '../../../domain/import/watched-directory';
import { appForegrounded } from '../../../store/app.actions';
import type { AppServices } from '../../app-services';
import { rescanRequested } from '../import.actions';
import { rescanFinished } from '../import.slice';
import { describeDirectory } from '../origins/origin-provider';
import { createDirectoryLister } from '../origins/origin-providers';
import { getAccessFailure } from '../pipeline/import-errors';
import { enqueueChanges } from './enqueue-scan';
import { scanEntry } from './scan-entries';

async function rescanDirectory(services: AppServices, directory: WatchedDirectory): Promise<void> {
  const { id: directoryId, name, origin } = directory;
  const root = describeDirectory({ uri: origin.uri, name });
  await scanEntry(root, {
    originBase: origin,
    listDirectory: createDirectoryLister(services),
  }).then(
    (files) => services.database.write((context) => enqueueChanges(context, { directory, files })),
    (error: unknown) =>
      services.database.write((context) =>
        setWatchedDirectoryStatus(context, { directoryId, status: getAccessFailure(error) }),
      ),
  );
}

/** Rescans at start-up, on each return to the foreground, and on request. */
export function* runRescanSaga(services: AppServices): SagaGenerator<never> {
  const requests = yield* actionChannel(
    [rescanRequested.type, appForegrounded.type],
    buffers.sliding<Action>(1),
  );
  for (;;) {
    const directories = yield* call(listWatchedDirectories, services.database.db);
    yield* all(directories.map((directory) => call(rescanDirectory, services, directory)));
    yield* put(rescanFinished());
    yield* take(requests);
  }
}
