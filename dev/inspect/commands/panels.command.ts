import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { computeMedian } from '../../../bench/support/statistics';
import { openHeadlessPreview } from '../../scripts/headless-preview';
import { runPanelJob } from '../run-panel-job';

const manifestSchema = z.array(
  z.object({ file: z.string(), direction: z.enum(['ltr', 'rtl']).default('ltr') }),
);

interface PanelRow {
  file: string;
  /** x, y, width and height as fractions of the page, in reading order. */
  panels: number[][];
  /** Detection only. */
  durationMs: number;
  decodeDurationMs: number;
}

export async function runCommand([manifestPath, rootDirectory]: string[]): Promise<PanelRow[]> {
  if (!manifestPath || !rootDirectory)
    throw new Error('Usage: npm run -s inspect -- panels MANIFEST ROOT_DIRECTORY');
  const manifest = manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  const preview = await openHeadlessPreview();
  const rows: PanelRow[] = [];
  try {
    for (const { file, direction } of manifest) {
      const image = readFileSync(path.resolve(rootDirectory, file));
      const result = await runPanelJob(preview.page, image, direction === 'rtl').catch(
        (cause: unknown) => {
          throw new Error(`detectPanels failed: file=${file}`, { cause });
        },
      );
      rows.push({
        file,
        panels: result.panels.map(({ x, y, width, height }) => [x, y, width, height]),
        durationMs: result.detectionDurationMs,
        decodeDurationMs: result.decodeDurationMs,
      });
    }
  } finally {
    await preview.close();
  }
  const detectionMs = computeMedian(rows.map((row) => row.durationMs)).toFixed(1);
  const decodeMs = computeMedian(rows.map((row) => row.decodeDurationMs)).toFixed(1);
  console.error(
    `pageCount=${rows.length}, medianDetectionMs=${detectionMs}, medianDecodeMs=${decodeMs}`,
  );
  return rows;
}
