import { LIMITS } from '@endleaf/contracts/limits';
import { patchItemMetadata } from '../../database/repositories/item.repository';
import { getItemCacheDirectory } from '../../domain/storage-paths';
import type { AppServices } from '../app-services';
import { applyCover } from '../items/cover.service';

/** Lets the user pick an image as the item's cover. Resolves to false when they cancel. */
export async function replaceCover(
  services: AppServices,
  { itemId }: { itemId: string },
): Promise<boolean> {
  const { documentPicker, fileStorage, generateUuid } = services.adapters;
  const [image] = await documentPicker.pickFiles({ isSingleImage: true });
  if (!image) return false;
  const path = `${getItemCacheDirectory(itemId)}/${generateUuid()}`;
  try {
    await documentPicker.copyDocument({
      uri: image.uri,
      targetPath: path,
      maxBytes: LIMITS.archiveEntryBytes,
      signal: new AbortController().signal,
      onProgress: () => undefined,
    });
    const file = { path, sizeBytes: (await fileStorage.getFileSize({ path })) ?? 0 };
    const { coverBase64 } = await services.engine.runJob({
      name: 'createCover',
      parameters: {},
      file,
      lane: 'interactive',
    });
    await applyCover(services, { itemId, coverBase64 }, (context, coverHash) =>
      patchItemMetadata(context, {
        itemId,
        patches: [{ provenance: 'user', values: { coverHash } }],
      }),
    );
    return true;
  } finally {
    await fileStorage.removePath({ path });
  }
}
