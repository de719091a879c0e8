import type { SkImage } from '@shopify/react-native-skia';
import { scheduleOnUI } from 'react-native-worklets';
import type { ImageDecoder } from '../../../../../shared/bridge/image-decoder';
import type { EncodedTile } from './load-page-image';

export interface TileRequest {
  tile: EncodedTile;
  /** How long the image is withheld, which keeps its texture upload out of a running animation. */
  delayMs: number;
}

interface TileEntry {
  image?: SkImage | null;
  isWithheld: boolean;
  timer: ReturnType<typeof setTimeout>;
}

function disposeImage(image: SkImage): void {
  'worklet';
  image.dispose();
}

/** Keeps the pixels of the requested tiles only, and decodes one tile at a time. */
export class TileDecoder {
  private readonly entries = new Map<EncodedTile, TileEntry>();
  private readonly imageDecoder: ImageDecoder;
  private readonly onChange: () => void;
  private isDecoding = false;
  private requests: TileRequest[] = [];

  constructor(imageDecoder: ImageDecoder, onChange: () => void) {
    this.imageDecoder = imageDecoder;
    this.onChange = onChange;
  }

  /** Undefined until the tile is decoded, and null if it cannot be. */
  getImage({ tile, delayMs }: TileRequest): SkImage | null | undefined {
    const entry = this.entries.get(tile);
    return delayMs > 0 && entry?.isWithheld ? undefined : entry?.image;
  }

  /** Call after the stage update that drops the other tiles: the UI thread runs its jobs in order. */
  setRequests(requests: TileRequest[]): void {
    this.requests = requests;
    for (const [tile, entry] of this.entries) {
      const request = requests.find((candidate) => candidate.tile === tile);
      if (request?.delayMs === 0) entry.isWithheld = false;
      if (request) continue;
      this.entries.delete(tile);
      clearTimeout(entry.timer);
      if (entry.image) scheduleOnUI(disposeImage, entry.image);
    }
    void this.decodeRequestedTiles();
  }

  private async decodeRequestedTiles(): Promise<void> {
    const openRequests = this.requests.filter(({ tile }) => !this.entries.has(tile));
    const request = openRequests.find(({ delayMs }) => delayMs === 0) ?? openRequests[0];
    if (this.isDecoding || !request) return;
    const entry: TileEntry = {
      isWithheld: true,
      timer: setTimeout(() => {
        entry.isWithheld = false;
        if (entry.image !== undefined) this.onChange();
      }, request.delayMs),
    };
    this.entries.set(request.tile, entry);
    this.isDecoding = true;
    entry.image = await this.imageDecoder.decodeImage(request.tile.data).catch(() => null);
    this.isDecoding = false;
    if (this.entries.get(request.tile) === entry) this.onChange();
    else entry.image?.dispose();
    void this.decodeRequestedTiles();
  }
}
