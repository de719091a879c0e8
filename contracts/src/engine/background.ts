import { z } from 'zod';
import { type DocumentContract, engineFileSchema } from './rpc';

const jobRequestSchema = z.object({
  jobId: z.number(),
  name: z.string(),
  file: engineFileSchema,
  parameters: z.unknown(),
});
export type JobRequest = z.infer<typeof jobRequestSchema>;

/** One binary result that a job delivers before it ends, such as an extracted page. */
const jobOutputSchema = z.object({
  jobId: z.number(),
  index: z.number().int().nonnegative(),
  base64: z.string(),
});
export type JobOutput = z.infer<typeof jobOutputSchema>;

/** The background document only relays jobs to workers, which the app can terminate. */
export const backgroundContract = {
  name: 'background',
  methods: {
    runJob: {
      parameters: z.object({ workerId: z.string(), job: jobRequestSchema }),
      result: z.unknown(),
    },
    startWorker: { parameters: z.object({ workerId: z.string() }), result: z.void() },
    terminateWorker: { parameters: z.object({ workerId: z.string() }), result: z.void() },
  },
  events: { jobOutput: jobOutputSchema },
} satisfies DocumentContract;
export type BackgroundContract = typeof backgroundContract;
