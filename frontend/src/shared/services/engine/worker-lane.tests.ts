import { WorkerLane } from './worker-lane';

test('a worker that reached its job limit is replaced, and terminated after its last job', async () => {
  const terminateWorker = jest.fn();
  const lane = new WorkerLane({
    name: 'lane',
    workerCount: 1,
    maxJobCount: 3,
    jobsPerWorker: 2,
    terminateWorker,
  });
  const leases = await Promise.all([0, 0, 0].map((priority) => lane.acquireWorker(priority)));
  expect(leases.map(({ workerId }) => workerId)).toEqual(['lane-0', 'lane-0', 'lane-1']);
  leases[0].release();
  expect(terminateWorker).not.toHaveBeenCalled();
  leases[1].release();
  expect(terminateWorker.mock.calls).toEqual([['lane-0']]);
});
