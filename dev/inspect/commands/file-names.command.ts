import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ITEM_FORMATS } from '@endleaf/contracts/item';
import { parseFileName } from '@endleaf/frontend/src/shared/domain/metadata/file-name-fields';

/** Parses each `fileName` of the manifests in isolation. A name may start with directories. */
export async function runCommand(manifestPaths: string[]): Promise<unknown[]> {
  return manifestPaths
    .flatMap(
      (manifestPath) => JSON.parse(readFileSync(manifestPath, 'utf8')) as { fileName: string }[],
    )
    .map(({ fileName }) => {
      const { dir, base, ext } = path.posix.parse(fileName);
      const format = ITEM_FORMATS.find((name) => ext.toLowerCase() === `.${name}`);
      const directoryNames = dir.split('/').filter(Boolean);
      const values = format && parseFileName({ fileName: base, directoryNames, format }).values;
      return {
        fileName,
        title: values?.title ?? null,
        series: values?.series ?? null,
        seriesIndex: values?.seriesIndex ?? null,
      };
    });
}
