import type { FileFacts } from '@endleaf/contracts/engine/analysis-jobs';
import type { EmbeddedFields } from '@endleaf/contracts/engine/embedded-fields';
import type { ItemFormat } from '@endleaf/contracts/item';
import type { MetadataPatch } from './metadata-patch';

export interface FileEvidence {
  fileName: string;
  /** Directories between the imported root and the file, outermost first, root included. */
  directoryNames: readonly string[];
  format: ItemFormat;
  facts: Omit<FileFacts, 'coverBase64'>;
  /** Fields from a source server or a sidecar file. */
  sourceFields?: EmbeddedFields;
  isOrganizingEnabled: boolean;
}

/** Converts what is known about a file into patches for every field except the cover and tags. */
export function createFilePatches({ fileName, format, facts }: FileEvidence): MetadataPatch[] {
  const { title, authors, series, seriesIndex } = facts.embedded;
  const kind = (
    { epub: 'book', cbz: 'comic', cbr: 'comic', pdf: 'document', txt: 'document' } as const
  )[format];
  return [
    { provenance: 'fileName', values: { title: fileName.replace(/\.[^.]+$/, ''), kind } },
    { provenance: 'embedded', values: { title, authors, series, seriesIndex } },
  ];
}
