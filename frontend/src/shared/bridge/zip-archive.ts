/** Extracts ZIP entries outside the JavaScript thread. Paths are `FileStorage` paths. */
export interface ZipArchive {
  /**
   * Writes one entry to `<outputDirectory>/<entryName>`. Rejects if the archive has no such entry,
   * or if `entryName` leads outside `outputDirectory`.
   */
  extractEntry(options: {
    archivePath: string;
    entryName: string;
    outputDirectory: string;
  }): Promise<void>;
}
