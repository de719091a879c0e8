import { createHash } from 'node:crypto';
import type { FileStorage, StoredEntry } from '../../frontend/src/shared/bridge/file-storage';

export function createMemoryFileStorage(): FileStorage & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();

  function requireFile(path: string) {
    const content = files.get(path);
    if (!content) throw new Error(`File not found: path=${path}`);
    return content;
  }

  return {
    files,
    getUri: ({ path }) => `file:///storage/${path}`,
    getFileSize: async ({ path }) => files.get(path)?.length ?? null,
    computeFileHash: async ({ path }) =>
      createHash('sha256').update(requireFile(path)).digest('hex'),
    readRange: async ({ path, offset, length }) =>
      requireFile(path).toString('base64', offset, offset + length),
    writeFile: async ({ path, content, encoding }) =>
      void files.set(path, Buffer.from(content, encoding)),
    async moveFile({ sourcePath, targetPath }) {
      const content = requireFile(sourcePath);
      files.delete(sourcePath);
      files.set(targetPath, content);
    },
    async removePath({ path }) {
      for (const filePath of files.keys())
        if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
    },
    async listDirectory({ path }) {
      const entries = new Map<string, StoredEntry>();
      for (const [filePath, content] of files) {
        if (!filePath.startsWith(`${path}/`)) continue;
        const [name, ...descendants] = filePath.slice(path.length + 1).split('/');
        const isDirectory = descendants.length > 0;
        entries.set(name, {
          name,
          isDirectory,
          sizeBytes: isDirectory ? 0 : content.length,
          modifiedAt: 0,
        });
      }
      return [...entries.values()];
    },
    getFreeBytes: async () => 10_000_000_000,
  };
}
