import { WORKER_CHANNEL_OPTIONS } from '@endleaf/contracts/engine/error-codec';
import type { EngineJobs, JobName } from '@endleaf/contracts/engine/jobs';
import { createBirpc } from 'birpc';
import { analysisJobHandlers } from '../analysis/analysis.jobs';
import { comicJobHandlers } from '../comic/comic.jobs';
import { decodeBase64, encodeBase64 } from '../host/base64';
import { createRangeReader } from '../host/range-reader';
import type { JobContext, JobHandlers, RelayFunctions, WorkerFunctions } from '../jobs/job.types';
import { panelJobHandlers } from '../panels/panel.jobs';
import { pdfJobHandlers } from '../pdf/pdf.jobs';

const jobHandlers: JobHandlers<EngineJobs> = {
  ...analysisJobHandlers,
  ...comicJobHandlers,
  ...panelJobHandlers,
  ...pdfJobHandlers,
};

const relay: RelayFunctions = createBirpc<RelayFunctions, WorkerFunctions>(
  {
    runJob({ jobId, name, file, parameters }) {
      const handler = jobHandlers[name as JobName] as (
        parameters: unknown,
        context: JobContext,
      ) => Promise<unknown>;
      return handler(parameters, {
        file: createRangeReader(relay, file),
        readBinaryAsset: async (assetName) => decodeBase64(await relay.readAsset(assetName)),
        rasterizeSvg: (request) => relay.rasterizeSvg(request),
        emitOutput: async (index, data) =>
          relay.emitOutput({ jobId, index, base64: await encodeBase64(data) }),
      });
    },
  },
  {
    ...WORKER_CHANNEL_OPTIONS,
    post: (message) => self.postMessage(message),
    on: (listener) => self.addEventListener('message', (event) => listener(event.data)),
  },
);
