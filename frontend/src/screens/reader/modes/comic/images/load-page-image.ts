import {
  EngineError,
  type EngineErrorCode,
  getEngineErrorCode,
} from '@endleaf/contracts/engine/engine-error';
import type { Rect, Size } from '@endleaf/contracts/geometry';
import { type SkData, Skia } from '@shopify/react-native-skia';
import { imageSize } from 'image-size';
import type { StoredFile } from '../../../../../shared/domain/storage-paths';
import type { AppServices } from '../../../../../shared/services/app-services';
import type { ComicSession } from '../../../../../shared/services/comic/comic-session';
import type { PageRequest } from '../../../../../shared/services/comic/page-cache';

/** The largest texture that every supported GPU accepts. */
const MAX_TEXTURE_DIMENSION = 4096;
const SKIA_IMAGE_TYPES = ['jpg', 'png', 'webp', 'gif'];
/** The second read covers a JPEG whose size follows an embedded preview or colour profile. */
const HEADER_READ_LENGTHS = [8 * 1024, 128 * 1024];
/** Exif orientations 5 to 8 swap the width and the height. */
const FIRST_ROTATED_ORIENTATION = 5;
const FILE_READ_TIMEOUT_MS = 20_000;
const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export type PageFailure = 'undecodable' | 'tooLarge' | 'unreadable';

const PAGE_FAILURES: Partial<Record<EngineErrorCode, PageFailure>> = {
  corruptFile: 'undecodable',
  undecodableImage: 'undecodable',
  imageTooLarge: 'tooLarge',
};

export interface EncodedTile {
  /** The compressed image. */
  data: SkData;
  /** The area that the tile covers, in fractions of the page. */
  area: Rect;
}

export interface PageImage {
  tiles: EncodedTile[];
  failure?: PageFailure;
}

/** Returns the displayed size of an image that Skia can draw as one texture, and otherwise null. */
function readTextureSize(headerBase64: string): Size | null {
  try {
    const header = Uint8Array.from(atob(headerBase64), (character) => character.charCodeAt(0));
    const { type = '', width, height, orientation = 1 } = imageSize(header);
    const fitsTexture =
      Math.min(width, height) > 0 && Math.max(width, height) <= MAX_TEXTURE_DIMENSION;
    if (!SKIA_IMAGE_TYPES.includes(type) || !fitsTexture) return null;
    return orientation >= FIRST_ROTATED_ORIENTATION
      ? { width: height, height: width }
      : { width, height };
  } catch {
    return null;
  }
}

/** On Android, `fromURI` never settles when the file cannot be opened. */
function readFileData(uri: string): Promise<SkData> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new EngineError('timeout', `Page read timed out: timeoutMs=${FILE_READ_TIMEOUT_MS}`),
        ),
      FILE_READ_TIMEOUT_MS,
    );
    Skia.Data.fromURI(uri)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** The engine decodes the formats that Skia lacks, and the images that exceed one texture. */
async function tileInEngine(
  { engine }: AppServices,
  file: StoredFile,
  { priority, signal }: PageRequest,
): Promise<PageImage & Size> {
  const outputs: string[] = [];
  const { width, height, tiles } = await engine.runJob({
    name: 'tilePageImage',
    parameters: { maxDimension: MAX_TEXTURE_DIMENSION },
    file,
    lane: 'interactive',
    priority,
    signal,
    onOutput: async ({ index, base64 }) => void (outputs[index] = base64),
  });
  const encodedTiles = tiles.map((tile, index) => ({
    data: Skia.Data.fromBase64(outputs[index] ?? ''),
    area: { ...WHOLE_PAGE, y: tile.y / height, height: tile.height / height },
  }));
  return { width, height, tiles: encodedTiles };
}

async function readPageImage(
  services: AppServices,
  file: StoredFile,
  request: PageRequest,
): Promise<PageImage & Size> {
  if (file.sizeBytes === 0)
    throw new EngineError('undecodableImage', `Page is empty: pageIndex=${request.pageIndex}`);
  const { fileStorage } = services.adapters;
  for (const maxLength of HEADER_READ_LENGTHS) {
    const size = readTextureSize(
      await fileStorage.readRange({
        path: file.path,
        offset: 0,
        length: Math.min(maxLength, file.sizeBytes),
      }),
    );
    if (size)
      return {
        ...size,
        tiles: [{ data: await readFileData(fileStorage.getUri(file)), area: WHOLE_PAGE }],
      };
  }
  return tileInEngine(services, file, request);
}

export async function loadPageImage({
  services,
  session,
  request,
}: {
  services: AppServices;
  session: ComicSession;
  request: PageRequest;
}): Promise<PageImage> {
  try {
    const { width, height, tiles } = await session.pageCache.readPage(request, (file) =>
      readPageImage(services, file, request),
    );
    session.recordPageSize(request.pageIndex, { width, height });
    return { tiles };
  } catch (error) {
    return { tiles: [], failure: PAGE_FAILURES[getEngineErrorCode(error)] ?? 'unreadable' };
  }
}

export function disposePageImage({ tiles }: PageImage): void {
  tiles.forEach(({ data }) => data.dispose());
}
