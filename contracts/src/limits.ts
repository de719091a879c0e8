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
