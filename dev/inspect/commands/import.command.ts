import { statSync } from 'node:fs';
import type { ImportReportRow } from '../../automation/import-report';
import { dropPaths } from '../../scripts/drop-paths';
import { openHeadlessPreview } from '../../scripts/headless-preview';

/** Imports files and directories into an empty library, and returns one row per job. */
export async function runCommand(absolutePaths: string[]): Promise<ImportReportRow[]> {
  // The browser would silently ignore a missing path.
  for (const absolutePath of absolutePaths) statSync(absolutePath);
  const { page, close } = await openHeadlessPreview();
  try {
    await page.evaluate(() =>
      window.endleaf.importing.providerControls.setValues({ isAccessPersistent: false }),
    );
    console.error(`Importing: pathCount=${absolutePaths.length}`);
    await dropPaths(page, absolutePaths);
    return await page.evaluate(async () => {
      const { importing, organizer } = window.endleaf;
      if ((await importing.waitForSelection(null)) === 'confirming') importing.confirmSelection();
      await importing.waitUntilIdle();
      await organizer.waitUntilIdle();
      return importing.readReport();
    });
  } finally {
    await close();
  }
}
