import { Semaphore } from 'async-mutex';

const WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface WorkerLease {
  workerId: string;
  release(): void;
}

interface WorkerSlot {
  workerId: string;
  jobCount: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** A fixed set of engine workers with a limit on concurrent jobs. */
export class WorkerLane {
  private readonly semaphore: Semaphore;
  private readonly slots: WorkerSlot[];
  private readonly onWorkerIdle: (workerId: string) => void;

  constructor({
    name,
    workerCount,
    maxJobCount,
    onWorkerIdle,
  }: {
    name: string;
    workerCount: number;
    maxJobCount: number;
    onWorkerIdle: (workerId: string) => void;
  }) {
    this.semaphore = new Semaphore(maxJobCount);
    this.slots = Array.from({ length: workerCount }, (_, index) => ({
      workerId: `${name}-${index}`,
      jobCount: 0,
    }));
    this.onWorkerIdle = onWorkerIdle;
  }

  /** Waits for capacity, highest `priority` first, and returns the least loaded worker. */
  async acquireWorker(priority: number): Promise<WorkerLease> {
    const [, releaseSemaphore] = await this.semaphore.acquire(1, priority);
    const slot = this.slots.reduce((best, candidate) =>
      candidate.jobCount < best.jobCount ? candidate : best,
    );
    clearTimeout(slot.idleTimer);
    slot.jobCount += 1;
    return {
      workerId: slot.workerId,
      release: () => {
        slot.jobCount -= 1;
        if (slot.jobCount === 0)
          slot.idleTimer = setTimeout(
            () => this.onWorkerIdle(slot.workerId),
            WORKER_IDLE_TIMEOUT_MS,
          );
        releaseSemaphore();
      },
    };
  }

  cancelIdleTimers(): void {
    this.slots.forEach((slot) => clearTimeout(slot.idleTimer));
  }
}
