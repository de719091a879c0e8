import { buffers, channel, type Channel, type SagaIterator } from 'redux-saga';
import { call, fork, put, select, take, takeEvery } from 'typed-redux-saga';
import { getImportSummary } from '../../database/queries/import.queries';
import {
  cancelQueuedJobs,
  type ClaimedJob,
  claimImportJobs,
  type JobUpdate,
  releaseWaitingJobs,
} from '../../database/repositories/import-job.repository';
import {
  ImportError,
  type ImportErrorCode,
  RETRYABLE_ERROR_CODES,
} from '../../domain/import/import-job';
import { appBackgrounded, appForegrounded } from '../../store/app.actions';
import { networkChanged, selectNetworkState } from '../../store/network.slice';
import type { AppServices } from '../app-services';
import { selectIsOrganizingEnabled } from '../organizer/organizer.selectors';
import { queueCancelled } from './import.actions';
import {
  copyEnded,
  copyProgressed,
  queuePaused,
  queueResumed,
  queueStarted,
  queueStopped,
  selectPauseReason,
} from './import.slice';
import { organizeDuringImport } from './organize-imports.saga';
import { getImportErrorCode } from './pipeline/import-errors';
import { importFile } from './pipeline/import-file';
import { getJobPaths, recoverInterruptedJobs } from './pipeline/job-files';
import { createJobWriter, type JobWriter } from './pipeline/job-writer';
import { createSpaceCheck, type SpaceCheck } from './pipeline/space-check';
import { createThrottledDatabase, type ThrottledDatabase } from './pipeline/throttled-database';

const MAX_COPYING_JOB_COUNT = 6;
/** Copied files wait for the engine, so that its workers never wait for a copy or a commit. */
const MAX_ACTIVE_JOB_COUNT = 42;
const PROGRESS_INTERVAL_MS = 500;

type JobOutcome = Omit<JobUpdate, 'jobId'>;

interface ActiveJob {
  isCopying: boolean;
  controller: AbortController;
  /** The job's state after its abort. */
  abortUpdate?: JobOutcome;
  /** The system may have suspended the app during this attempt. */
  wasBackgrounded?: boolean;
}

interface ImportQueue {
  services: AppServices;
  activeJobs: Set<ActiveJob>;
  /** Since the queue was last idle. */
  finishedJobCount: number;
  /** Receives a message whenever a job may have become runnable. */
  wakeChannel: Channel<true>;
  progressChannel: Channel<ReturnType<typeof copyProgressed>>;
  hasSpace: SpaceCheck;
  throttledDatabase: ThrottledDatabase;
  writer: JobWriter;
}

function getFailureUpdate(job: ActiveJob, error: ImportErrorCode): JobOutcome {
  if (job.abortUpdate) return job.abortUpdate;
  if (error === 'waitingForNetwork') return { state: 'queued', error };
  const isInterrupted =
    error === 'storageFull' || (job.wasBackgrounded && RETRYABLE_ERROR_CODES.includes(error));
  return isInterrupted ? { state: 'queued' } : { state: 'failed', error };
}

function* runJob(queue: ImportQueue, job: ClaimedJob): SagaIterator {
  const { services } = queue;
  const { clock, crashReporter } = services.adapters;
  const activeJob: ActiveJob = { isCopying: true, controller: new AbortController() };
  const startedAt = clock.getTime();
  let reportedAt = startedAt;
  queue.activeJobs.add(activeJob);
  try {
    const isOrganizingEnabled = yield* select(selectIsOrganizingEnabled);
    if (!(yield* call(queue.hasSpace, job.request.sizeBytes ?? 0))) {
      throw new ImportError(
        'storageFull',
        `Insufficient space: sizeBytes=${job.request.sizeBytes}`,
      );
    }
    yield* call(importFile, {
      ...job,
      services,
      writer: queue.writer,
      isOrganizingEnabled,
      paths: getJobPaths(job.id),
      signal: activeJob.controller.signal,
      onCopied(): void {
        activeJob.isCopying = false;
        queue.wakeChannel.put(true);
      },
      onProgress(copiedBytes: number): void {
        if (clock.getTime() - reportedAt < PROGRESS_INTERVAL_MS) return;
        reportedAt = clock.getTime();
        queue.progressChannel.put(copyProgressed({ jobId: job.id, copiedBytes }));
      },
    });
  } catch (error) {
    const code = getImportErrorCode(error);
    if (code === 'storageFull' && !activeJob.abortUpdate) yield* put(queuePaused('storageFull'));
    if (code === 'internal' && !activeJob.abortUpdate) crashReporter.reportError(error);
    yield* call(queue.writer.updateJob, { jobId: job.id, ...getFailureUpdate(activeJob, code) });
  } finally {
    activeJob.controller.abort();
    queue.activeJobs.delete(activeJob);
    queue.finishedJobCount += 1;
    if (reportedAt !== startedAt) yield* put(copyEnded({ jobId: job.id }));
    queue.wakeChannel.put(true);
  }
}

function abortActiveJobs({ activeJobs }: ImportQueue, abortUpdate: JobOutcome): void {
  for (const job of activeJobs) {
    job.abortUpdate = abortUpdate;
    job.controller.abort();
  }
}

/**
 * Returns 0 until a whole group of copies fits, so that the jobs share their transactions. A run
 * starts with one group, so that further copies do not delay its first items.
 */
function getClaimLimit({ activeJobs, finishedJobCount }: ImportQueue): number {
  if (activeJobs.size >= MAX_COPYING_JOB_COUNT * (finishedJobCount + 1)) return 0;
  if (activeJobs.size + MAX_COPYING_JOB_COUNT > MAX_ACTIVE_JOB_COUNT) return 0;
  return MAX_COPYING_JOB_COUNT - [...activeJobs].filter(({ isCopying }) => isCopying).length;
}

/** The last jobs can finish despite a pause, which must not hold back the next import. */
function* clearObsoletePause({ services }: ImportQueue): SagaIterator {
  if (!(yield* select(selectPauseReason))) return;
  const { counts } = yield* call(getImportSummary, services.database.db);
  if (counts.pending === 0) yield* put(queueResumed());
}

function* scheduleJobs(queue: ImportQueue): SagaIterator {
  const { adapters, database } = queue.services;
  let releaseWakeLock: (() => void) | undefined;
  try {
    for (;;) {
      const limit = (yield* select(selectPauseReason)) ? 0 : getClaimLimit(queue);
      const jobs =
        limit > 0
          ? yield* call(() => database.write((context) => claimImportJobs(context, { limit })))
          : [];
      for (const job of jobs) yield* fork(runJob, queue, job);
      if (queue.activeJobs.size > 0 && !releaseWakeLock) {
        releaseWakeLock = adapters.displayController.acquireWakeLock();
        yield* put(queueStarted());
      } else if (queue.activeJobs.size === 0 && releaseWakeLock) {
        releaseWakeLock();
        releaseWakeLock = undefined;
        queue.finishedJobCount = 0;
        queue.throttledDatabase.flushChanges();
        yield* put(queueStopped());
        yield* call(clearObsoletePause, queue);
      }
      yield* take(queue.wakeChannel);
    }
  } finally {
    if (releaseWakeLock) {
      releaseWakeLock();
      yield* put(queueStopped());
    }
  }
}

function* watchQueueActions(queue: ImportQueue): SagaIterator {
  const { database } = queue.services;
  yield* takeEvery(queue.progressChannel, function* (action) {
    yield* put(action);
  });
  yield* takeEvery(queuePaused.match, ({ payload: reason }) => {
    // On a full disk, the jobs that have room still finish.
    if (reason === 'user') abortActiveJobs(queue, { state: 'queued' });
  });
  yield* takeEvery(queueCancelled.match, function* () {
    abortActiveJobs(queue, { state: 'failed', error: 'cancelled' });
    yield* call(() => database.write(cancelQueuedJobs));
    // A claim that was in flight during the first abort has started its jobs by now.
    abortActiveJobs(queue, { state: 'failed', error: 'cancelled' });
    yield* put(queueResumed());
  });
  yield* takeEvery(appBackgrounded.match, () => {
    for (const job of queue.activeJobs) job.wasBackgrounded = true;
  });
  yield* takeEvery([queueResumed.match, appForegrounded.match, networkChanged.match], function* () {
    if ((yield* select(selectNetworkState)).isOnline)
      yield* call(() => database.write(releaseWaitingJobs));
    queue.wakeChannel.put(true);
  });
}

/** Runs the persisted jobs with bounded concurrency. Any write to `importJobs` wakes it. */
export function* runImportQueue(services: AppServices): SagaIterator {
  const throttledDatabase = createThrottledDatabase(services.database);
  const queue: ImportQueue = {
    services,
    activeJobs: new Set(),
    finishedJobCount: 0,
    wakeChannel: channel(buffers.sliding(1)),
    progressChannel: channel(),
    throttledDatabase,
    writer: createJobWriter(
      throttledDatabase,
      () => queue.activeJobs.size > MAX_ACTIVE_JOB_COUNT / 2,
    ),
    hasSpace: createSpaceCheck(services.adapters.fileStorage),
  };
  const unsubscribe = services.database.subscribe((topics) => {
    if (topics.includes('importJobs')) queue.wakeChannel.put(true);
  });
  try {
    yield* fork(watchQueueActions, queue);
    yield* fork(organizeDuringImport, services, throttledDatabase);
    yield* call(recoverInterruptedJobs, services);
    yield* call(() => services.database.write(releaseWaitingJobs));
    yield* call(scheduleJobs, queue);
  } finally {
    unsubscribe();
    throttledDatabase.flushChanges();
  }
}
