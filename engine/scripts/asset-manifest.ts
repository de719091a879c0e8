/** Maps an asset name to a file or directory. A directory's files become `<name>/<file name>`. */
export type AssetManifest = Record<string, { sourcePath: string; filter?: RegExp }>;
