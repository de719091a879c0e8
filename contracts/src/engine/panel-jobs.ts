import { z } from 'zod';
import type { MethodContracts } from './rpc';

/** Increment when the detector's results change, so that cached results are discarded. */
export const PANEL_DETECTOR_VERSION = 3;

/** A rectangle in fractions of the page width and height. */
const panelSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Panel = z.infer<typeof panelSchema>;

export const panelJobs = {
  /** The job's file is one page image. */
  detectPanels: {
    parameters: z.object({ isRightToLeft: z.boolean() }),
    result: z.object({
      /** In reading order. Empty when the page has no panels or the confidence is low. */
      panels: z.array(panelSchema),
      /** One per panel: the panel extended over balloons and artwork that cross its frame. */
      viewRegions: z.array(panelSchema),
      decodeDurationMs: z.number(),
      detectionDurationMs: z.number(),
    }),
  },
} satisfies MethodContracts;
