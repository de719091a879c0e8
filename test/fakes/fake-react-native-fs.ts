import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** react-native-fs over a real directory, with the stricter of the two platforms' behaviours. */
export function createFakeReactNativeFs(rootDirectory: string) {
  return {
    DocumentDirectoryPath: path.join(rootDirectory, 'App Documents'),
    CachesDirectoryPath: path.join(rootDirectory, 'Caches'),
    exists: async (filePath) => fs.existsSync(filePath),
    stat: async (filePath) => fs.statSync(filePath),
    mkdir: async (directory) => void fs.mkdirSync(directory, { recursive: true }),
    unlink: async (filePath) => fs.rmSync(filePath, { recursive: true }),
    hash: async (filePath, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
    read: async (filePath, length, position, encoding) =>
      fs.readFileSync(filePath).toString(encoding, position, position + length),
    writeFile: async (filePath, content, encoding) => fs.writeFileSync(filePath, content, encoding),
    async moveFile(sourcePath, targetPath) {
      if (fs.existsSync(targetPath)) throw new Error(`Target exists: targetPath=${targetPath}`);
      fs.renameSync(sourcePath, targetPath);
    },
    readDir: async (directory) =>
      fs
        .readdirSync(directory)
        .map((name) => Object.assign(fs.statSync(path.join(directory, name)), { name })),
    getFSInfo: async () => ({
      freeSpace: fs.statfsSync(rootDirectory).bavail * fs.statfsSync(rootDirectory).bsize,
    }),
  };
}

/** The part of expo-file-system's `File` that transfers use. */
export class FakeExpoFile {
  path: string;

  constructor(uri: string) {
    this.path = fileURLToPath(uri);
  }

  create({ intermediates = false, overwrite = false }) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async upload(url, { httpMethod, headers, signal, onProgress }) {
    const body = fs.readFileSync(this.path);
    const response = await fetch(url, { method: httpMethod, headers, signal, body });
    onProgress({ bytesSent: body.length, totalBytes: body.length });
    const responseHeaders = [...response.headers].map(([name, value]) => [
      name.toUpperCase(),
      value,
    ]);
    return {
      status: response.status,
      headers: Object.fromEntries(responseHeaders),
      body: await response.text(),
    };
  }
}
