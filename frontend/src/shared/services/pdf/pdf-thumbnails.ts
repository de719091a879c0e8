import { getItemFile, type Item } from '../../domain/item';
import { getItemCacheDirectory } from '../../domain/storage-paths';
import type { AppServices } from '../app-services';

const THUMBNAIL_MAX_DIMENSION = 400;

/** Resolves to an image URI. The pages of a password-protected file are never written to storage. */
export async function loadPdfThumbnail(
  { adapters: { fileStorage }, engine }: AppServices,
  options: { item: Item; password: string | undefined; pageIndex: number; signal: AbortSignal },
): Promise<string> {
  const { item, password, pageIndex, signal } = options;
  const path = `${getItemCacheDirectory(item.id)}/pdf-thumbnails/${pageIndex}.jpg`;
  if (await fileStorage.getFileSize({ path })) return fileStorage.getUri({ path });
  const { base64 } = await engine.runJob({
    name: 'renderPdfPage',
    parameters: { pageIndex, maxDimension: THUMBNAIL_MAX_DIMENSION, password },
    file: getItemFile(item),
    lane: 'interactive',
    signal,
  });
  if (password !== undefined) return `data:image/jpeg;base64,${base64}`;
  await fileStorage.writeFile({ path, content: base64, encoding: 'base64' });
  return fileStorage.getUri({ path });
}
