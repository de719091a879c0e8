import { Skia, type SkImage } from '@shopify/react-native-skia';
import { scheduleOnUI } from 'react-native-worklets';
import type { EncodedTile } from './load-page-image';

export interface TileRequest {
  tile: EncodedTile;
  /** The wait before decoding, which keeps the work out of a running animation. */
  delayMs: number;
}

function disposeImage(image: SkImage): void {
  'worklet';
  image.dispose();
}

function decodeTile({ data }: EncodedTile): SkImage | null {
  const lazyImage = Skia.Image.MakeImageFromEncoded(data);
  try {
    // A phone would otherwise decode on the UI thread, in the first frame that draws the tile.
    return lazyImage?.makeNonTextureImage() ?? null;
  } catch {
    return null;
  } finally {
    lazyImage?.dispose();
  }
}

/** Keeps the pixels of the requested tiles only, and decodes one tile per task. */
export class TileDecoder {
  private readonly images = new Map<EncodedTile, SkImage | null>();
  private readonly onDecode: () => void;
  private scheduled: (TileRequest & { timer: ReturnType<typeof setTimeout> }) | undefined;

  /** `onDecode` must call `setRequests` again, which schedules the next tile. */
  constructor(onDecode: () => void) {
    this.onDecode = onDecode;
  }

  /** Undefined until the tile is decoded, and null if it cannot be. */
  getImage(tile: EncodedTile): SkImage | null | undefined {
    return this.images.get(tile);
  }

  /** Call after the stage update that drops the other tiles: the UI thread runs its jobs in order. */
  setRequests(requests: TileRequest[]): void {
    for (const [tile, image] of this.images) {
      if (requests.some((request) => request.tile === tile)) continue;
      this.images.delete(tile);
      if (image) scheduleOnUI(disposeImage, image);
    }
    const openRequests = requests.filter(({ tile }) => !this.images.has(tile));
    this.scheduleRequest(openRequests.find(({ delayMs }) => delayMs === 0) ?? openRequests[0]);
  }

  private scheduleRequest(request: TileRequest | undefined): void {
    if (request?.tile === this.scheduled?.tile && request?.delayMs === this.scheduled?.delayMs)
      return;
    clearTimeout(this.scheduled?.timer);
    this.scheduled = request && {
      ...request,
      timer: setTimeout(() => {
        this.scheduled = undefined;
        this.images.set(request.tile, decodeTile(request.tile));
        this.onDecode();
      }, request.delayMs),
    };
  }
}
