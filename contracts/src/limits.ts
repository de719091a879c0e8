/** Input limits. Byte counts are decimal. docs/user-guide.md lists them for users. */
export const LIMITS = {
  fileBytes: 2_000_000_000,
  textFileBytes: 100_000_000,
  archiveEntryCount: 50_000,
  archiveEntryBytes: 256_000_000,
  imagePixelCount: 64_000_000,
  directoryDepth: 64,
  feedBytes: 32_000_000,
} as const;

/** A search in the reader lists no more than this. Every match is still marked on its page. */
export const MAX_LISTED_MATCH_COUNT = 500;
