import { STORAGE_DIRECTORIES } from '../../domain/storage-paths';
import { databaseApi, wrapServiceQuery } from '../../store/database-api';

export const { useGetStorageUsageQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    // Measures the directories, because a synced item's file may not be on this device.
    getStorageUsage: build.query({
      queryFn: wrapServiceQuery(async ({ adapters: { fileStorage } }) => {
        const [files, covers, freeBytes] = await Promise.all([
          fileStorage.listDirectory({ path: STORAGE_DIRECTORIES.files }),
          fileStorage.listDirectory({ path: STORAGE_DIRECTORIES.covers }),
          fileStorage.getFreeBytes(),
        ]);
        const usedBytes = [...files, ...covers].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
        return { fileCount: files.length, usedBytes, freeBytes };
      }),
    }),
  }),
});
