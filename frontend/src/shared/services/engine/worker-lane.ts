import { Semaphore } from 'async-mutex';

const WORKER_IDLE_TIMEOUT_MS = 60_000;

export interface WorkerLease {
  workerId: string;
  release(): void;
}

export interface WorkerLaneOptions {
  name: string;
  workerCount: number;
  maxJobCount: number;
  /** A worker's heap grows with the files that it has parsed, so it is replaced after this many jobs. */
  jobsPerWorker?: number;
  terminateWorker: (workerId: string) => void;
}

interface WorkerSlot {
  workerId: string;
  activeJobCount: number;
  startedJobCount: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** A fixed number of engine workers with a limit on concurrent jobs. */
export class WorkerLane {
  private readonly options: WorkerLaneOptions;
  private readonly semaphore: Semaphore;
  private readonly slots: WorkerSlot[];
  private nextWorkerIndex = 0;

  constructor(options: WorkerLaneOptions) {
    this.options = options;
    this.semaphore = new Semaphore(options.maxJobCount);
    this.slots = Array.from({ length: options.workerCount }, () => this.createSlot());
  }

  /** Waits for capacity, highest `priority` first, and returns the least loaded worker. */
  async acquireWorker(priority: number): Promise<WorkerLease> {
    const [, releaseSemaphore] = await this.semaphore.acquire(1, priority);
    const slot = this.slots.reduce((best, candidate) =>
      candidate.activeJobCount < best.activeJobCount ? candidate : best,
    );
    clearTimeout(slot.idleTimer);
    slot.activeJobCount += 1;
    slot.startedJobCount += 1;
    if (slot.startedJobCount === this.options.jobsPerWorker)
      this.slots[this.slots.indexOf(slot)] = this.createSlot();
    return {
      workerId: slot.workerId,
      release: () => {
        slot.activeJobCount -= 1;
        if (slot.activeJobCount === 0) this.scheduleTermination(slot);
        releaseSemaphore();
      },
    };
  }

  cancelIdleTimers(): void {
    this.slots.forEach((slot) => clearTimeout(slot.idleTimer));
  }

  private createSlot(): WorkerSlot {
    return {
      workerId: `${this.options.name}-${this.nextWorkerIndex++}`,
      activeJobCount: 0,
      startedJobCount: 0,
    };
  }

  private scheduleTermination(slot: WorkerSlot): void {
    const terminateWorker = (): void => this.options.terminateWorker(slot.workerId);
    if (this.slots.includes(slot))
      slot.idleTimer = setTimeout(terminateWorker, WORKER_IDLE_TIMEOUT_MS);
    else terminateWorker();
  }
}
