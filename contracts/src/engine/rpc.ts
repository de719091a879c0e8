import { z } from 'zod';

/** A read-only grant on one stored file. `handle` is stable for a file, so it can key a cache. */
export const engineFileSchema = z.object({ handle: z.string(), sizeBytes: z.number() });
export type EngineFile = z.infer<typeof engineFileSchema>;

export interface MethodContract {
  parameters: z.ZodType;
  /** The app validates every result, because the engine processes untrusted files. */
  result: z.ZodType;
}
export type MethodContracts = Record<string, MethodContract>;
export type ParametersOf<Method extends MethodContract> = z.infer<Method['parameters']>;
export type ResultOf<Method extends MethodContract> = z.infer<Method['result']>;

/** The interface of one engine document: `methods` that the app calls, `events` that it receives. */
export interface DocumentContract {
  name: string;
  methods: MethodContracts;
  events: Record<string, z.ZodType>;
}

export type MethodHandlers<Contract extends DocumentContract> = {
  [Name in keyof Contract['methods']]: (
    parameters: ParametersOf<Contract['methods'][Name]>,
  ) => ResultOf<Contract['methods'][Name]> | Promise<ResultOf<Contract['methods'][Name]>>;
};

export type EventPayload<
  Contract extends DocumentContract,
  Name extends keyof Contract['events'],
> = z.infer<Contract['events'][Name]>;

export type EventHandlers<Contract extends DocumentContract> = {
  [Name in keyof Contract['events']]: (
    payload: EventPayload<Contract, Name>,
  ) => void | Promise<void>;
};

export const rangeRequestSchema = z.object({
  handle: z.string(),
  offset: z.number().int().nonnegative(),
  length: z
    .number()
    .int()
    .positive()
    .max(4 * 1024 * 1024),
});
export type RangeRequest = z.infer<typeof rangeRequestSchema>;

/** The resources that the app serves to documents and workers. */
export interface HostResources {
  /** Returns the bytes as base64. The range is clamped at the end of the file. */
  readRange(request: RangeRequest): Promise<string>;
  /** Returns a script as source text and any other asset as base64. */
  readAsset(name: string): Promise<string>;
}

export interface HostFunctions extends HostResources {
  emitEvent(name: string, payload: unknown): Promise<void>;
}

export interface DocumentFunctions {
  callMethod(name: string, parameters: unknown): Promise<unknown>;
}
