import { z } from 'zod';
import type { MethodContracts } from './rpc';

export const pdfJobs = {
  /** Renders one page as a JPEG whose longer side is `maxDimension` pixels. */
  renderPdfPage: {
    parameters: z.object({
      pageIndex: z.number(),
      maxDimension: z.number(),
      password: z.string().optional(),
    }),
    result: z.object({ base64: z.string(), width: z.number(), height: z.number() }),
  },
} satisfies MethodContracts;
