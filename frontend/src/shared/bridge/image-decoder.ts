import type { SkData, SkImage } from '@shopify/react-native-skia';

export interface ImageDecoder {
  /**
   * Decodes on a background thread, and rejects an undecodable image. The caller may dispose `data`
   * as soon as the call returns, and must dispose the image.
   */
  decodeImage(data: SkData): Promise<SkImage>;
}
