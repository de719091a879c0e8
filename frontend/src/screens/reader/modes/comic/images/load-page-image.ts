import {
  EngineError,
  type EngineErrorCode,
  getEngineErrorCode,
} from '@endleaf/contracts/engine/engine-error';
import { type SkData, Skia, type SkImage } from '@shopify/react-native-skia';
import type { AppServices } from '../../../../../shared/services/app-services';
import type { ComicSession } from '../../../../../shared/services/comic/comic-session';
import type { PageRequest } from '../../../../../shared/services/comic/page-cache';
import type { StoredFile } from '../../../../../shared/services/engine/engine-connection';
import type { Rect, Size } from '../stage/camera';

/** The largest texture that every supported GPU accepts. */
const MAX_TEXTURE_DIMENSION = 4096;
const FILE_READ_TIMEOUT_MS = 20_000;
const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };

export type PageFailure = 'undecodable' | 'tooLarge' | 'unreadable';

const PAGE_FAILURES: Partial<Record<EngineErrorCode, PageFailure>> = {
  corruptFile: 'undecodable',
  undecodableImage: 'undecodable',
  imageTooLarge: 'tooLarge',
};

export interface EncodedTile {
  /** Skia has parsed only its header, so it takes the memory of the compressed file. */
  encodedImage: SkImage;
  /** The area that the tile covers, in fractions of the page. */
  area: Rect;
}

export interface PageImage {
  tiles: EncodedTile[];
  failure?: PageFailure;
}

function parseImageHeader(data: SkData): SkImage | null {
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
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
  const encodedTiles = tiles.map((tile, index) => {
    const encodedImage = parseImageHeader(Skia.Data.fromBase64(outputs[index] ?? ''));
    if (!encodedImage) throw new EngineError('undecodableImage', `Invalid tile: index=${index}`);
    return {
      encodedImage,
      area: { ...WHOLE_PAGE, y: tile.y / height, height: tile.height / height },
    };
  });
  return { width, height, tiles: encodedTiles };
}

async function readPageImage(
  services: AppServices,
  file: StoredFile,
  request: PageRequest,
): Promise<PageImage & Size> {
  if (file.sizeBytes === 0)
    throw new EngineError('undecodableImage', `Page is empty: pageIndex=${request.pageIndex}`);
  const encodedImage = parseImageHeader(
    await readFileData(services.adapters.fileStorage.getUri(file)),
  );
  if (
    encodedImage &&
    Math.max(encodedImage.width(), encodedImage.height()) <= MAX_TEXTURE_DIMENSION
  ) {
    return {
      width: encodedImage.width(),
      height: encodedImage.height(),
      tiles: [{ encodedImage, area: WHOLE_PAGE }],
    };
  }
  encodedImage?.dispose();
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
  tiles.forEach(({ encodedImage }) => encodedImage.dispose());
}
