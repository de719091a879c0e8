import { createNativeImageDecoder } from './image-decoder.adapter';

function createDecoder(rasterImage: object | null) {
  const lazyImage = { makeNonTextureImage: () => rasterImage, dispose: jest.fn() };
  const createWorkletRuntime = jest.fn(() => ({}));
  const { decodeImage } = createNativeImageDecoder({
    imageFactory: { MakeImageFromEncoded: () => lazyImage },
    worklets: {
      createWorkletRuntime,
      runOnRuntimeAsync: async (_: object, worklet: (image: object) => object, image: object) =>
        worklet(image),
    },
  } as never);
  return { decodeImage: () => decodeImage({} as never), lazyImage, createWorkletRuntime };
}

test('decodes every image on one runtime, and disposes the lazy images', async () => {
  const rasterImage = {};
  const { decodeImage, lazyImage, createWorkletRuntime } = createDecoder(rasterImage);
  expect(createWorkletRuntime).not.toHaveBeenCalled();
  await decodeImage();
  expect(await decodeImage()).toBe(rasterImage);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
  expect(lazyImage.dispose).toHaveBeenCalledTimes(2);
});

test('rejects an image whose pixels cannot be decoded', async () => {
  const { decodeImage, lazyImage } = createDecoder(null);
  await expect(decodeImage()).rejects.toThrow('makeNonTextureImage');
  expect(lazyImage.dispose).toHaveBeenCalledTimes(1);
});
