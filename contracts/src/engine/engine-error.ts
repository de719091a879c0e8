export const ENGINE_ERROR_CODES = [
  'emptyFile',
  'truncatedFile',
  'corruptFile',
  'encryptedArchive',
  'copyProtected',
  'noPages',
  'notText',
  'tooManyEntries',
  'entryTooLarge',
  'imageTooLarge',
  'undecodableImage',
  'passwordRequired',
  'incorrectPassword',
  'timeout',
  'terminated',
  'cancelled',
  'internal',
] as const;
export type EngineErrorCode = (typeof ENGINE_ERROR_CODES)[number];

/** An error whose `code` survives the RPC channel and selects the message that the user sees. */
export class EngineError extends Error {
  override readonly name = 'EngineError';
  readonly code: EngineErrorCode;

  constructor(code: EngineErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getEngineErrorCode(error: unknown): EngineErrorCode {
  return error instanceof EngineError ? error.code : 'internal';
}
