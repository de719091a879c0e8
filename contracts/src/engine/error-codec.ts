import { ENGINE_ERROR_CODES, EngineError, getEngineErrorCode } from './engine-error';

/** A birpc message. Its `e` property holds the rejection reason of a failed call. */
interface RpcMessage {
  e?: unknown;
}

/** Replaces the error with plain data: JSON and structured cloning both drop its `code`. */
function encodeMessageError(message: RpcMessage): RpcMessage {
  if (message.e === undefined) return message;
  const text = message.e instanceof Error ? message.e.message : String(message.e);
  return { ...message, e: { code: getEngineErrorCode(message.e), text } };
}

function decodeMessageError(message: RpcMessage): RpcMessage {
  if (message.e == null) return message;
  const { code, text } = message.e as { code?: unknown; text?: unknown };
  const knownCode = ENGINE_ERROR_CODES.find((candidate) => candidate === code) ?? 'internal';
  return { ...message, e: new EngineError(knownCode, String(text)) };
}

/** birpc options for the string-only channel between the app and an engine document. */
export const STRING_CHANNEL_OPTIONS = {
  serialize: (message: RpcMessage): string => JSON.stringify(encodeMessageError(message)),
  deserialize: (text: string): RpcMessage => decodeMessageError(JSON.parse(text) as RpcMessage),
  timeout: -1,
};

/** birpc options for the structured-clone channel between a document and a worker. */
export const WORKER_CHANNEL_OPTIONS = {
  serialize: encodeMessageError,
  deserialize: decodeMessageError,
  timeout: -1,
};
