import type { ItemFormat } from '@endleaf/contracts/item';

/** One generated file, with the metadata that a source server would list for it. */
export interface SampleFile {
  directoryName: 'Books' | 'Comics' | 'Documents';
  fileName: string;
  format: ItemFormat;
  title: string;
  authors: string[];
  series?: { name: string; index: number };
  subjects: string[];
  description?: string;
  coverJpeg?: Uint8Array;
  content: Uint8Array;
}
