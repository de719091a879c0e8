import { buffers, type SagaIterator } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  fork,
  put,
  race,
  type SagaGenerator,
  select,
  take,
} from 'typed-redux-saga';
import { getJobResult } from '../../database/queries/import.queries';
import { getRejectionCode } from '../../domain/import/file-format';
import { matchDatabaseChange } from '../../store/app.actions';
import type { AppServices } from '../app-services';
import { enqueueSelection, isSupportedFile, type ScannedEntry } from './directories/enqueue-scan';
import { getDirectoryTags, scanEntry } from './directories/scan-entries';
import {
  type DirectoryOptions,
  entriesSelected,
  type EntrySelection,
  importSheetOpened,
  type PickerKind,
  selectionCancelled,
  selectionConfirmed,
} from './import.actions';
import {
  incomingItemChanged,
  pickerClosed,
  selectionStepChanged,
  type SelectionSummary,
  selectIsSheetOpen,
} from './import.slice';
import { createDirectoryLister } from './origins/origin-providers';
import { getAccessFailure, getImportErrorCode } from './pipeline/import-errors';
import { RESERVED_BYTES } from './pipeline/space-check';

const LARGE_FILE_COUNT = 100;
const LARGE_SIZE_BYTES = 1_000_000_000;
const SAMPLE_TAG_COUNT = 3;
const SCAN_PROGRESS_INTERVAL_MS = 200;

function* scanSelection(
  services: AppServices,
  { entries, originBase }: EntrySelection,
): SagaGenerator<ScannedEntry[]> {
  const controller = new AbortController();
  let fileCount = 0;
  const options = {
    originBase,
    listDirectory: createDirectoryLister(services),
    signal: controller.signal,
    onFilesFound: (count: number): void => void (fileCount += count),
  };
  const scan = Promise.all(
    entries.map(async (entry) => ({ entry, files: await scanEntry(entry, options) })),
  );
  try {
    for (;;) {
      const { scannedEntries } = yield* race({
        scannedEntries: call(() => scan),
        timeout: delay(SCAN_PROGRESS_INTERVAL_MS),
      });
      if (scannedEntries) return scannedEntries;
      yield* put(selectionStepChanged({ name: 'scanning', fileCount }));
    }
  } finally {
    controller.abort();
  }
}

function summarizeSelection(
  { isWatchable = true }: EntrySelection,
  scannedEntries: ScannedEntry[],
  freeBytes: number,
): SelectionSummary {
  const files = scannedEntries.flatMap((scannedEntry) => scannedEntry.files);
  const jobs = files.filter(isSupportedFile).map(({ job }) => job);
  const sizeBytes = jobs.reduce(
    (total, job) => total + (getRejectionCode(job) ? 0 : (job.sizeBytes ?? 0)),
    0,
  );
  return {
    directoryNames: scannedEntries.flatMap(({ entry }) => (entry.isDirectory ? entry.name : [])),
    isWatchable: isWatchable && scannedEntries.some(({ entry }) => entry.isDirectory),
    fileCount: jobs.length,
    unsupportedCount: files.filter(({ job }) => job.error === undefined).length - jobs.length,
    unknownSizeCount: jobs.filter((job) => job.sizeBytes === null).length,
    sizeBytes,
    freeBytes,
    hasSpace: sizeBytes + RESERVED_BYTES <= freeBytes,
    sampleTags: [...new Set(jobs.flatMap(getDirectoryTags))].slice(0, SAMPLE_TAG_COUNT),
  };
}

function* confirmSelection(summary: SelectionSummary): SagaGenerator<DirectoryOptions> {
  const { directoryNames, fileCount, sizeBytes, hasSpace } = summary;
  const isLarge =
    fileCount > LARGE_FILE_COUNT || (fileCount > 1 && (sizeBytes > LARGE_SIZE_BYTES || !hasSpace));
  if (!isLarge && directoryNames.length === 0) return { hasDirectoryTags: false, isWatched: false };
  yield* put(selectionStepChanged({ name: 'confirming', summary }));
  return (yield* take(selectionConfirmed.match)).payload;
}

function* openItemWhenImported({ database }: AppServices, jobId: string): SagaIterator {
  let job = yield* call(getJobResult, database.db, { jobId });
  while (job?.groupName === 'pending') {
    yield* take(matchDatabaseChange('importJobs'));
    job = yield* call(getJobResult, database.db, { jobId });
  }
  // A user who closed the sheet has moved on to something else.
  if (job?.itemId && (yield* select(selectIsSheetOpen)))
    yield* put(incomingItemChanged(job.itemId));
}

function* prepareSelection(
  services: AppServices,
  selection: EntrySelection,
): SagaGenerator<Parameters<typeof enqueueSelection>[1]> {
  const scannedEntries = yield* call(scanSelection, services, selection);
  const freeBytes = yield* call(() => services.adapters.fileStorage.getFreeBytes());
  const options = yield* call(
    confirmSelection,
    summarizeSelection(selection, scannedEntries, freeBytes),
  );
  return { ...options, scannedEntries, originBase: selection.originBase };
}

/** Takes a selection through scanning and confirmation into the queue. */
function* importSelection(
  services: AppServices,
  selection: EntrySelection,
): SagaGenerator<string[]> {
  const hasDirectory = selection.entries.some(({ isDirectory }) => isDirectory);
  yield* put(selectionStepChanged(hasDirectory ? { name: 'scanning', fileCount: 0 } : null));
  yield* put(importSheetOpened());
  try {
    const { batch } = yield* race({
      batch: call(prepareSelection, services, selection),
      cancellation: take(selectionCancelled.match),
    });
    const jobIds = batch
      ? yield* call(() => services.database.write((context) => enqueueSelection(context, batch)))
      : [];
    yield* put(selectionStepChanged(null));
    return jobIds;
  } catch (error) {
    const code = getImportErrorCode(error);
    if (code === 'internal') services.adapters.crashReporter.reportError(error);
    yield* put(
      selectionStepChanged({
        name: 'failed',
        reason: code === 'storageFull' ? code : getAccessFailure(error),
      }),
    );
    return [];
  }
}

/** Handles selections in order, because the sheet shows one confirmation at a time. */
export function* runSelectionSaga(services: AppServices): SagaIterator {
  const selections = yield* actionChannel(entriesSelected.match, buffers.expanding());
  for (;;) {
    const { payload: selection } = yield* take(selections);
    const [jobId, ...otherJobIds] = yield* call(importSelection, services, selection);
    if (selection.shouldOpenItem && jobId && otherJobIds.length === 0)
      yield* fork(openItemWhenImported, services, jobId);
  }
}

export function* pickDocuments({ adapters, engine }: AppServices, kind: PickerKind): SagaIterator {
  const { documentPicker } = adapters;
  // The workers start while the user is choosing.
  void engine.warmUpLane('background');
  try {
    const entries = yield* call(() =>
      kind === 'files'
        ? documentPicker.pickFiles()
        : documentPicker.pickDirectory().then((entry) => (entry ? [entry] : [])),
    );
    if (entries.length > 0)
      yield* put(entriesSelected({ entries, originBase: { type: 'document' } }));
  } catch (error) {
    yield* put(selectionStepChanged({ name: 'failed', reason: getAccessFailure(error) }));
    yield* put(importSheetOpened());
  }
  yield* put(pickerClosed());
}
