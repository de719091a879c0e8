declare module 'foliate-js/epub.js' {
  export interface TocItem {
    label: string | null;
    href: string | null;
    subitems?: TocItem[] | null;
  }

  export interface SpineSection {
    /** The path in the archive. */
    id: string;
    size: number;
    cfi: string;
    pageSpread?: 'left' | 'right' | 'center';
  }

  export class EPUB {
    constructor(archive: {
      loadText(path: string): Promise<string | null>;
      getSize(path: string): number;
    });
    sections: SpineSection[];
    toc?: TocItem[] | null;
    dir: string | null;
    metadata: { language?: string | string[] };
    rendition: { layout?: string; spread?: string };
    resources: {
      manifest: { href: string; mediaType: string | null }[];
      spine: { properties?: string[] }[];
      /** The CFI of each spine item. */
      cfis: string[];
    };
    init(): Promise<this>;
    /** Returns the function that reverses font obfuscation, if any. patches/ adds this method. */
    findDecoder(path: string): ((blob: Blob) => Promise<Blob>) | undefined;
  }
}

declare module 'foliate-js/epubcfi.js' {
  /** One list of steps per document. */
  export type CfiPath = { index: number }[][];
  export type ParsedCfi = CfiPath | { parent: CfiPath; start: CfiPath; end: CfiPath };

  export const isCFI: RegExp;
  export function parse(cfi: string): ParsedCfi;
  export function joinIndir(...cfis: string[]): string;
  export function fromRange(range: Range): string;
  export function toRange(document: Document, cfi: ParsedCfi): Range;
}
