import type { panelJobs } from '@endleaf/contracts/engine/panel-jobs';
import type { ResultOf } from '@endleaf/contracts/engine/rpc';
import type { Page } from '@playwright/test';
import type {} from '../automation/automation-api';

/** Stores `image` in the app that is open in `page` and runs the engine's `detectPanels` job on it. */
export function runPanelJob(
  page: Page,
  image: Buffer,
  isRightToLeft: boolean,
): Promise<ResultOf<typeof panelJobs.detectPanels>> {
  return page.evaluate(
    async ({ base64, parameters }) => {
      const path = 'cache/inspected-page';
      const blob = new Blob([Uint8Array.fromBase64(base64)]);
      await window.endleaf.writeBlob({ path, blob });
      return window.endleaf.services.engine.runJob({
        name: 'detectPanels',
        parameters,
        file: { path, sizeBytes: blob.size },
        lane: 'prefetch',
      });
    },
    { base64: image.toString('base64'), parameters: { isRightToLeft } },
  );
}
