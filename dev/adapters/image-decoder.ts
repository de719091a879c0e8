import type { ImageDecoder } from '@endleaf/frontend/src/shared/bridge/image-decoder';
import { type SkData, Skia } from '@shopify/react-native-skia';

/** Skia's web target keeps the bytes in `ref`. */
type WebData = SkData & { ref: ArrayBuffer };

export function createBrowserImageDecoder(): ImageDecoder {
  return {
    async decodeImage(data) {
      const bitmap = await createImageBitmap(new Blob([(data as WebData).ref]), {
        premultiplyAlpha: 'none',
      });
      const image = Skia.Image.MakeImageFromNativeBuffer(bitmap);
      const disposeImage = image.dispose.bind(image);
      image.dispose = () => {
        disposeImage();
        bitmap.close();
      };
      return image;
    },
  };
}
