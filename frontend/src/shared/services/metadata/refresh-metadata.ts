import { getItem } from '../../database/queries/item.queries';
import { patchItemMetadata, updateItemRecord } from '../../database/repositories/item.repository';
import { resetLookup } from '../../database/repositories/lookup.repository';
import { getItemFile, type Item } from '../../domain/item';
import { createFilePatches } from '../../domain/metadata/file-patches';
import { getItemPasswordKey } from '../../domain/secret-keys';
import type { AppThunk } from '../../store/app-thunk';
import type { AppServices } from '../app-services';
import { applyCover } from '../items/cover.service';

async function analyzeStoredFile(
  services: AppServices,
  item: Item,
  password: string | undefined,
): Promise<void> {
  const { id: itemId, format, originalFileName: fileName } = item;
  const { coverBase64, ...facts } = await services.engine.runJob({
    name: 'analyzeFile',
    parameters: { format, password },
    file: getItemFile(item),
    lane: 'background',
  });
  if (facts.contentInfo.isAnalysisPending) return;
  // The file name is unchanged, and only the import knew the directories that completed it.
  const patches = createFilePatches({
    fileName,
    directoryNames: [],
    format,
    facts,
    isOrganizingEnabled: true,
  }).filter(({ provenance }) => provenance !== 'fileName' && provenance !== 'placeholder');
  await applyCover(services, { itemId, coverBase64 }, async (context, coverHash) => {
    await updateItemRecord(context, {
      itemId,
      getChanges: () => ({ contentInfo: facts.contentInfo }),
    });
    await patchItemMetadata(context, {
      itemId,
      patches: [...patches, { provenance: 'embedded', values: { coverHash } }],
    });
  });
}

/**
 * Reads the item's file again, if it is on this device, and queues a new lookup. A locked item
 * keeps its metadata and gets only the new `contentInfo`. Rejects with an `EngineError`.
 */
export function refreshItemMetadata({
  itemId,
  password,
}: {
  itemId: string;
  password?: string;
}): AppThunk {
  return async (_dispatch, _getState, services) => {
    const { adapters, database } = services;
    const item = await getItem(database.db, { itemId });
    if (!item) return;
    if ((await adapters.fileStorage.getFileSize({ path: item.fileUri })) !== null) {
      const storedPassword = item.contentInfo.isPasswordProtected
        ? await adapters.secureStorage.getValue({ key: getItemPasswordKey(itemId) })
        : null;
      await analyzeStoredFile(services, item, password ?? storedPassword ?? undefined);
    }
    await database.write((context) => resetLookup(context, { itemId }));
  };
}
