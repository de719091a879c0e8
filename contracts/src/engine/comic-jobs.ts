import type { MethodContracts } from './rpc';

export const comicJobs = {} satisfies MethodContracts;
