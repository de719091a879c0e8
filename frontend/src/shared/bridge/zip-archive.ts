export type ZipArchive = object;
