import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface Tale {
  title: string;
  paragraphs: string[];
}

export function readSampleText(fileName: string): string {
  return readFileSync(path.join(__dirname, 'texts', fileName), 'utf8');
}

/** Returns every tale, starting at the one with `firstTitle` and wrapping round. */
export function listTales(firstTitle: string): Tale[] {
  const tales = readSampleText('tales.txt')
    .split(/^# /m)
    .slice(1)
    .map((block) => {
      const [title = '', ...paragraphs] = block.trim().split(/\r?\n/);
      return { title, paragraphs };
    });
  const startIndex = Math.max(
    0,
    tales.findIndex(({ title }) => title === firstTitle),
  );
  return [...tales.slice(startIndex), ...tales.slice(0, startIndex)];
}
