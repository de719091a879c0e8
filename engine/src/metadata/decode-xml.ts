/** Returns the encoding that the byte order mark or the declaration states (XML 1.0, 4.3.3). */
function getDeclaredEncoding(bytes: Uint8Array): string {
  if (bytes[0] === 0xff || bytes[1] === 0) return bytes[0] === 0xfe ? 'utf-16be' : 'utf-16le';
  if (bytes[0] === 0xfe || bytes[0] === 0) return 'utf-16be';
  const prolog = String.fromCharCode(...bytes.subarray(0, 100));
  // .NET writes `encoding="utf-16"` into UTF-8 files. A declaration readable as ASCII is not UTF-16.
  return /^\s*<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i.exec(prolog)?.[1] ?? 'utf-8';
}

export function decodeXml(bytes: Uint8Array): string {
  return new TextDecoder(getDeclaredEncoding(bytes)).decode(bytes);
}
