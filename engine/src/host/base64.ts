/// <reference lib="esnext.typedarrays" />

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  // Older WebViews lack `Uint8Array.fromBase64`, and the polyfill in pdf.js is slower than `atob`.
  if (typeof Uint8Array.fromBase64 === 'function' && !('pdfjsLib' in globalThis))
    return Uint8Array.fromBase64(base64);
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export function encodeBase64(data: Blob | Uint8Array<ArrayBuffer>): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = reader.result as string;
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([data]));
  });
}
