import type { MailMessage } from '@endleaf/server/src/mail/mailer';
import { z } from 'zod';

export const BACKEND_CONTROLS_PATH = '/backend-controls';

export const BACKEND_FAULTS = ['none', 'unavailable', 'unauthorized', 'timeout'] as const;

export const backendControlsSchema = z.object({
  fault: z.enum(BACKEND_FAULTS),
  /** Replaces the quota of both plans. Zero restores their own. */
  quotaMegabytes: z.number().nonnegative(),
});
export type BackendControls = z.infer<typeof backendControlsSchema>;

export const DEFAULT_BACKEND_CONTROLS: BackendControls = { fault: 'none', quotaMegabytes: 0 };

export const usageSchema = z.object({
  email: z.string(),
  usedBytes: z.number().int().nonnegative(),
});

async function postControls(path: string, body: object): Promise<void> {
  await fetch(BACKEND_CONTROLS_PATH + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

export function setBackendControls(changes: Partial<BackendControls>): Promise<void> {
  return postControls('', changes);
}

export function setUsedBytes(usage: z.infer<typeof usageSchema>): Promise<void> {
  return postControls('/usage', usage);
}

/** Returns the most recent messages, newest first. */
export async function fetchMailbox(): Promise<MailMessage[]> {
  return (await (await fetch(`${BACKEND_CONTROLS_PATH}/mailbox`)).json()) as MailMessage[];
}

export function parseSignInCode(mailText: string): string {
  return /Your code is (\d+)/.exec(mailText)?.[1] ?? '';
}
