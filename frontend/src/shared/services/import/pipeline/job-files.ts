import { computeItemId } from '@endleaf/contracts/item';
import {
  type JobTargets,
  updateImportJobs,
} from '../../../database/repositories/import-job.repository';
import { getCoverPath, getItemFilePath, STORAGE_DIRECTORIES } from '../../../domain/storage-paths';
import type { AppServices } from '../../app-services';

/** Holds only the temporary files of running jobs. */
const JOB_DIRECTORY = `${STORAGE_DIRECTORIES.incoming}/import`;

export type JobPaths = Record<'file' | 'sidecar' | 'cover', string>;

export function getJobPaths(jobId: string): JobPaths {
  const file = `${JOB_DIRECTORY}/${jobId}`;
  return { file, sidecar: `${file}.sidecar`, cover: `${file}.cover` };
}

/** Removes the files that a job moved into the library, unless an item uses them. */
export function removeUnusedTargets(
  { adapters, database }: AppServices,
  targets: JobTargets,
): Promise<void> {
  return database.write(async ({ db }) => {
    const items = db.selectFrom('items').select('format').where('deleted', '=', 0).limit(1);
    const item = await items.where('id', '=', computeItemId(targets.fileHash)).executeTakeFirst();
    if (item?.format !== targets.format)
      await adapters.fileStorage.removePath({ path: getItemFilePath(targets) });
    if (targets.coverHash === null) return;
    const path = getCoverPath(targets.coverHash);
    if (!(await items.where('coverUri', '=', path).executeTakeFirst()))
      await adapters.fileStorage.removePath({ path });
  });
}

/** Undoes the file operations of jobs that a previous process left running, and queues them again. */
export async function recoverInterruptedJobs(services: AppServices): Promise<void> {
  const { adapters, database } = services;
  const jobs = await database.db
    .selectFrom('importJobs')
    .select(['id', 'targets'])
    .where('groupName', '=', 'pending')
    .where('state', '<>', 'queued')
    .execute();
  await adapters.fileStorage.removePath({ path: JOB_DIRECTORY });
  for (const { targets } of jobs) {
    if (targets !== null) await removeUnusedTargets(services, JSON.parse(targets) as JobTargets);
  }
  await database.write((context) =>
    updateImportJobs(
      context,
      jobs.map(({ id }) => ({ jobId: id, state: 'queued' })),
    ),
  );
}
