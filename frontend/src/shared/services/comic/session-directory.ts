import type { PlatformAdapters } from '../../bridge/platform-adapters';
import { STORAGE_DIRECTORIES } from '../../domain/storage-paths';

const PARENT_DIRECTORY = `${STORAGE_DIRECTORIES.cache}/comics`;

const activeNames = new Set<string>();

/**
 * Reserves a cache directory for one open comic, and removes the directories that a killed
 * process left behind.
 */
export function reserveSessionDirectory({
  fileStorage,
  generateUuid,
  crashReporter,
}: PlatformAdapters): { path: string; release: () => Promise<void> } {
  const sessionName = generateUuid();
  const path = `${PARENT_DIRECTORY}/${sessionName}`;
  activeNames.add(sessionName);

  async function removeAbandonedDirectories(): Promise<void> {
    for (const { name } of await fileStorage.listDirectory({ path: PARENT_DIRECTORY })) {
      if (!activeNames.has(name))
        await fileStorage.removePath({ path: `${PARENT_DIRECTORY}/${name}` });
    }
  }
  removeAbandonedDirectories().catch(crashReporter.reportError);

  return {
    path,
    async release() {
      // A failure leaves an abandoned directory, which the next reservation removes.
      await fileStorage.removePath({ path }).catch(() => undefined);
      activeNames.delete(sessionName);
    },
  };
}
