import type { EncodedTile } from './load-page-image';
import { TileDecoder } from './tile-decoder';

const DECODE_DURATION_MS = 100;

function createRequest(name: string, delayMs: number) {
  return { tile: { data: name } as unknown as EncodedTile, delayMs };
}

function createDecoder() {
  const images: { name: string; dispose: jest.Mock }[] = [];
  async function decodeImage(name: string) {
    const image = { name, dispose: jest.fn() };
    images.push(image);
    await new Promise((resolve) => setTimeout(resolve, DECODE_DURATION_MS));
    if (name === 'damaged') throw new Error(`Undecodable image: name=${name}`);
    return image;
  }
  const onChange = jest.fn();
  return { decoder: new TileDecoder({ decodeImage } as never, onChange), images, onChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('decodes visible tiles first, and continues after an undecodable one', async () => {
  const { decoder, images } = createDecoder();
  const [next, damaged] = [createRequest('next', 50), createRequest('damaged', 0)];
  decoder.setRequests([next, damaged]);
  await jest.runAllTimersAsync();
  expect(images.map(({ name }) => name)).toEqual(['damaged', 'next']);
  expect([decoder.getImage(damaged), decoder.getImage(next)]).toEqual([null, images[1]]);
});

test('withholds an off-screen image for its delay, unless it becomes visible', async () => {
  const { decoder, images } = createDecoder();
  const next = createRequest('next', 3 * DECODE_DURATION_MS);
  decoder.setRequests([next]);
  await jest.advanceTimersByTimeAsync(DECODE_DURATION_MS);
  expect(decoder.getImage(next)).toBeUndefined();
  expect(decoder.getImage({ ...next, delayMs: 0 })).toBe(images[0]);
  await jest.runAllTimersAsync();
  expect(decoder.getImage(next)).toBe(images[0]);
});

test('disposes an image whose request ended while it was decoding', async () => {
  const { decoder, images, onChange } = createDecoder();
  decoder.setRequests([createRequest('page', 0)]);
  decoder.setRequests([]);
  await jest.runAllTimersAsync();
  expect(images[0]!.dispose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
