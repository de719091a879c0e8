import type { ErrorEvent, Exception } from '@sentry/react-native';

export interface OperatingSystem {
  name: string;
  version: string;
}

const ERROR_TYPES = [
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'URIError',
  'AbortError',
  'AxiosError',
  'EngineError',
  'ZodError',
];
const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

function buildException({ type = '', mechanism, stacktrace }: Exception): Exception {
  // The stack parser also reads the lines of a message, so a frame's text may be the user's.
  const frames = (stacktrace?.frames ?? [])
    .filter(({ filename = '' }) => BUNDLE_FILE_NAMES.includes(filename))
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno, in_app: true }));
  return {
    type: ERROR_TYPES.includes(type) ? type : 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: { frames },
  };
}

/** Builds a new event from code positions and versions. It copies no message or other free text. */
export function buildAllowlistedEvent(
  event: ErrorEvent,
  operatingSystem: OperatingSystem,
): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    debug_meta: event.debug_meta,
    contexts: { os: { ...operatingSystem } },
    exception: { values: event.exception?.values?.map(buildException) },
  };
}
