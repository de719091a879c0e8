import sniffEncoding from 'html-encoding-sniffer';

export function decodeXml(bytes: Uint8Array): string {
  return new TextDecoder(sniffEncoding(bytes, { xml: true })).decode(bytes);
}
