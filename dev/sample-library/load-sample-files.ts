import type { SampleFile } from './sample-file';
import { generateSampleBooks } from './sample-books';
import { generateSampleComics } from './sample-comics';
import { generateSampleDocuments } from './sample-documents';

let sampleFiles: Promise<SampleFile[]> | undefined;

/** Generates the sample library on the first call. */
export function loadSampleFiles(): Promise<SampleFile[]> {
  sampleFiles ??= Promise.all([
    generateSampleDocuments(),
    generateSampleComics(),
    generateSampleBooks(),
  ]).then((groups) => groups.flat());
  return sampleFiles;
}
