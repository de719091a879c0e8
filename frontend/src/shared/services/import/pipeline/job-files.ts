import { findMatchingItems, listStartedJobs } from '../../../database/queries/import.queries';
import {
  type JobTargets,
  updateImportJobs,
} from '../../../database/repositories/import-job.repository';
import { getItemFilePath, STORAGE_DIRECTORIES } from '../../../domain/storage-paths';
import type { AppServices } from '../../app-services';
import { removeUnusedCover } from '../../items/cover.service';
import { runWithItemFileLock } from '../../items/item-file-lock';

/** Holds only the temporary files of running jobs. */
const JOB_DIRECTORY = `${STORAGE_DIRECTORIES.incoming}/import`;

export type JobPaths = Record<'file' | 'sidecar' | 'cover', string>;

export function getJobPaths(jobId: string): JobPaths {
  const file = `${JOB_DIRECTORY}/${jobId}`;
  return { file, sidecar: `${file}.sidecar`, cover: `${file}.cover` };
}

/** Removes the files that a job moved into the library, unless an item uses them. */
export function removeUnusedTargets(
  services: AppServices,
  { jobId, targets }: { jobId: string; targets: JobTargets },
): Promise<void> {
  return runWithItemFileLock(targets.fileHash, () =>
    services.database.write(async (context) => {
      const [item] = await findMatchingItems(context.db, [
        { fileHash: targets.fileHash, originKeys: [] },
      ]);
      const isFileInUse = item?.deleted === false && item.format === targets.format;
      if (!isFileInUse)
        await services.adapters.fileStorage.removePath({ path: getItemFilePath(targets) });
      // A cover counts as used while a job's `targets` name it.
      await updateImportJobs(context, [{ jobId, state: 'analysing', targets: undefined }]);
      await removeUnusedCover(services, context, targets.coverHash);
    }),
  );
}

/** Undoes the file operations of jobs that a previous process left running, and queues them again. */
export async function recoverInterruptedJobs(services: AppServices): Promise<void> {
  const { adapters, database } = services;
  const jobs = await listStartedJobs(database.db);
  await adapters.fileStorage.removePath({ path: JOB_DIRECTORY });
  for (const { id, targets } of jobs) {
    if (targets !== null)
      await removeUnusedTargets(services, {
        jobId: id,
        targets: JSON.parse(targets) as JobTargets,
      });
  }
  await database.write((context) =>
    updateImportJobs(
      context,
      jobs.map(({ id }) => ({ jobId: id, state: 'queued' })),
    ),
  );
}
