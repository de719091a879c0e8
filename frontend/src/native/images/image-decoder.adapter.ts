import type { ImageFactory, SkImage } from '@shopify/react-native-skia';
import type * as Worklets from 'react-native-worklets';
import type { ImageDecoder } from '../../shared/bridge/image-decoder';

interface DecoderLibraries {
  imageFactory: Pick<ImageFactory, 'MakeImageFromEncoded'>;
  worklets: Pick<typeof Worklets, 'createWorkletRuntime' | 'runOnRuntimeAsync'>;
}

function rasterizeImage(lazyImage: SkImage): SkImage | null {
  'worklet';
  return lazyImage.makeNonTextureImage();
}

/** Skia's own images are lazy: they would decode on the UI thread, in the first frame that draws them. */
export function createNativeImageDecoder({
  imageFactory,
  worklets,
}: DecoderLibraries): ImageDecoder {
  let runtime: Worklets.WorkletRuntime | undefined;
  return {
    async decodeImage(data) {
      const lazyImage = imageFactory.MakeImageFromEncoded(data);
      if (!lazyImage) throw new Error('MakeImageFromEncoded returned null');
      try {
        runtime ??= worklets.createWorkletRuntime({ name: 'image-decoder' });
        const image = await worklets.runOnRuntimeAsync(runtime, rasterizeImage, lazyImage);
        if (!image) throw new Error('makeNonTextureImage returned null');
        return image;
      } finally {
        lazyImage.dispose();
      }
    },
  };
}
