import { z } from 'zod';
import { pdfStructureSchema } from './pdf';
import type { MethodContracts } from './rpc';

export const pdfJobs = {
  /** Rejects with `passwordRequired` or `incorrectPassword` for a file that stays locked. */
  readPdfStructure: {
    parameters: z.object({ password: z.string().optional() }),
    result: pdfStructureSchema,
  },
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
