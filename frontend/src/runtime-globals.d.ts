// Globals of Hermes and Expo that React Native's type declarations omit.

declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;

/** Decodes only UTF-8. */
declare class TextDecoder {
  decode(bytes: Uint8Array, options?: { stream: boolean }): string;
}
