import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveCorpusPath(...segments: string[]) {
  const corpusDirectory = process.env.CORPUS_DIRECTORY;
  if (!corpusDirectory) throw new Error('CORPUS_DIRECTORY is not set');
  return path.resolve(corpusDirectory, ...segments);
}

export function readCorpusManifest(fileName: string) {
  return JSON.parse(readFileSync(resolveCorpusPath(fileName), 'utf8'));
}
