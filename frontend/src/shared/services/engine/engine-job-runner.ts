import type { BackgroundContract, JobOutput } from '@endleaf/contracts/engine/background';
import { EngineError, getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { type EngineJobs, engineJobs, type JobName } from '@endleaf/contracts/engine/jobs';
import type { ParametersOf, ResultOf } from '@endleaf/contracts/engine/rpc';
import type { StoredFile } from '../../domain/storage-paths';
import type { EngineConnection } from './engine-connection';
import { WorkerLane } from './worker-lane';

export const JOB_INACTIVITY_TIMEOUT_MS = 30_000;
export const DOCUMENT_RESPONSE_TIMEOUT_MS = 10_000;

/** Lanes share no worker, so an import never delays a page that the user is waiting for. */
const LANE_LIMITS = {
  interactive: { workerCount: 1, maxJobCount: 2 },
  prefetch: { workerCount: 1, maxJobCount: 1 },
  background: { workerCount: 3, maxJobCount: 6, jobsPerWorker: 300 },
  isolated: { workerCount: 1, maxJobCount: 1 },
};
type LaneName = keyof typeof LANE_LIMITS;

export interface EngineJob<Name extends JobName> {
  name: Name;
  parameters: ParametersOf<EngineJobs[Name]>;
  file: StoredFile;
  lane: Exclude<LaneName, 'isolated'>;
  /** Among the waiting jobs of a lane, a higher priority starts first. */
  priority?: number;
  /** Aborting skips a waiting job. A running job fails at its next read or output. */
  signal?: AbortSignal;
  /** A retried job may repeat outputs. */
  onOutput?: (output: Omit<JobOutput, 'jobId'>) => Promise<void>;
}

type BackgroundConnection = EngineConnection<BackgroundContract>;

/** Schedules jobs on the workers of the background document, and recovers from hangs and crashes. */
export class EngineJobRunner {
  private attachment: { connection: BackgroundConnection; restart: () => void } | null = null;
  private connectionWaiters: ((connection: BackgroundConnection) => void)[] = [];
  private readonly outputHandlers = new Map<number, (output: JobOutput) => Promise<void>>();
  private readonly lanes = new Map<LaneName, WorkerLane>();
  private nextJobId = 0;

  /** Rejects with an `EngineError`. */
  async runJob<Name extends JobName>(job: EngineJob<Name>): Promise<ResultOf<EngineJobs[Name]>> {
    const result = await this.runOnLane(job, job.lane).catch((error: unknown) => {
      // A terminated worker fails all of its jobs. Retrying them singly leaves only the faulty one.
      if (!['timeout', 'terminated'].includes(getEngineErrorCode(error))) throw error;
      return this.runOnLane(job, 'isolated');
    });
    return engineJobs[job.name].result.parse(result) as ResultOf<EngineJobs[Name]>;
  }

  /** Starts the workers of `lane` ahead of its first job. */
  async warmUpLane(lane: EngineJob<JobName>['lane']): Promise<void> {
    const startWorker = async (): Promise<void> => {
      const { workerId, release } = await this.getLane(lane).acquireWorker(0);
      const connection = await this.waitForConnection();
      await connection.callMethod('startWorker', { workerId }).then(release, release);
    };
    await Promise.all(Array.from({ length: LANE_LIMITS[lane].workerCount }, startWorker));
  }

  /** Called each time the background document loads. Returns the function that detaches it. */
  attachDocument(connection: BackgroundConnection, restart: () => void): () => void {
    this.attachment = { connection, restart };
    this.connectionWaiters.splice(0).forEach((resolve) => resolve(connection));
    return () => {
      this.attachment = null;
      this.lanes.forEach((lane) => lane.cancelIdleTimers());
    };
  }

  async receiveOutput(output: JobOutput): Promise<void> {
    const handler = this.outputHandlers.get(output.jobId);
    if (!handler) throw new EngineError('cancelled', `Job is not running: jobId=${output.jobId}`);
    await handler(output);
  }

  private getLane(name: LaneName): WorkerLane {
    const lane =
      this.lanes.get(name) ??
      new WorkerLane({
        name,
        ...LANE_LIMITS[name],
        terminateWorker: (workerId) => this.terminateWorker(workerId),
      });
    this.lanes.set(name, lane);
    return lane;
  }

  private async waitForConnection(): Promise<BackgroundConnection> {
    return (
      this.attachment?.connection ?? new Promise((resolve) => this.connectionWaiters.push(resolve))
    );
  }

  private terminateWorker(workerId: string): void {
    if (!this.attachment) return;
    const restartTimer = setTimeout(this.attachment.restart, DOCUMENT_RESPONSE_TIMEOUT_MS);
    const cancelRestart = (): void => clearTimeout(restartTimer);
    this.attachment.connection
      .callMethod('terminateWorker', { workerId })
      .then(cancelRestart, cancelRestart);
  }

  private async runOnLane(job: EngineJob<JobName>, laneName: LaneName): Promise<unknown> {
    const { workerId, release } = await this.getLane(laneName).acquireWorker(job.priority ?? 0);
    const connection = await this.waitForConnection();
    const jobId = this.nextJobId++;
    let hasTimedOut = false;
    let inactivityTimer: ReturnType<typeof setTimeout> | undefined;
    const resetInactivityTimer = (): void => {
      clearTimeout(inactivityTimer);
      inactivityTimer = setTimeout(() => {
        hasTimedOut = true;
        this.terminateWorker(workerId);
      }, JOB_INACTIVITY_TIMEOUT_MS);
    };
    const grant = connection.grantFile({ ...job.file, onRead: resetInactivityTimer });
    const revokeAccess = (): void => {
      grant.revoke();
      this.outputHandlers.delete(jobId);
    };
    this.outputHandlers.set(jobId, async (output) => {
      resetInactivityTimer();
      await job.onOutput?.(output);
    });
    job.signal?.addEventListener('abort', revokeAccess);
    const createCancelledError = (): EngineError =>
      new EngineError('cancelled', `Job aborted: name=${job.name}`);
    try {
      if (job.signal?.aborted) throw createCancelledError();
      resetInactivityTimer();
      return await connection.callMethod('runJob', {
        workerId,
        job: { jobId, name: job.name, file: grant.file, parameters: job.parameters },
      });
    } catch (error) {
      if (job.signal?.aborted) throw createCancelledError();
      throw hasTimedOut
        ? new EngineError(
            'timeout',
            `Job inactive: name=${job.name}, timeoutMs=${JOB_INACTIVITY_TIMEOUT_MS}`,
          )
        : error;
    } finally {
      clearTimeout(inactivityTimer);
      job.signal?.removeEventListener('abort', revokeAccess);
      revokeAccess();
      release();
    }
  }
}
