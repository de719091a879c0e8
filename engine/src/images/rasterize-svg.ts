export interface SvgRequest {
  markup: string;
  width: number;
  height: number;
}

/** Runs in a document, because workers cannot decode SVG. An image element runs no script and loads nothing. */
export async function rasterizeSvg({ markup, width, height }: SvgRequest): Promise<ImageBitmap> {
  const image = new Image(width, height);
  image.src = URL.createObjectURL(new Blob([markup], { type: 'image/svg+xml' }));
  try {
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () => reject(new Error(`Invalid SVG: length=${markup.length}`));
    });
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0, width, height);
    return canvas.transferToImageBitmap();
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
