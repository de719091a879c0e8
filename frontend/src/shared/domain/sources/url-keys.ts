import { decodeUrlComponent } from '../text/decode-url-component';
import { getOrigin } from './source-urls';

const PLACEHOLDER_PATTERN = /^\(hidden-key-(\d+)\)$/;
/** What precedes a key: Kavita's feed, a Nextcloud share, or a parameter whose name denotes a secret. */
const KEY_PREFIX_PATTERN =
  /(?:\/api\/opds\/|\/public\.php\/dav\/files\/|[?&](?:[\w-]*(?:key|token|secret|pass|password|signature)|pwd?|auth|sig)=)$/i;
/** A UUID, or a long run that mixes letters and digits. */
const RANDOM_VALUE_PATTERN = /^(?:[\da-f]{8}-[\da-f-]{27}$|(?=.*\d)(?=.*[a-z]).*[a-z\d]{20})/i;

export function isKeyPrefix(prefix: string): boolean {
  return KEY_PREFIX_PATTERN.test(prefix);
}

export function isRandomValue(value: string): boolean {
  return RANDOM_VALUE_PATTERN.test(value);
}

/** Maps each path segment and query value. `prefix` is the text before it. */
export function mapUrlValues(
  url: string,
  mapValue: (value: string, prefix: string) => string,
): string {
  const origin = getOrigin(url);
  const [path = '', query = ''] = url.slice(origin.length).split(/(\?.*)/);
  return (
    origin +
    path.replace(/[^/]+/g, (value, offset: number) => mapValue(value, path.slice(0, offset))) +
    query.replace(
      /([?&][^=&]*=)([^&]+)/g,
      (_match, prefix: string, value: string) => prefix + mapValue(value, prefix),
    )
  );
}

/** Returns the parts of a typed address that act as a password. */
export function findUrlKeys(url: string): string[] {
  const urlKeys: string[] = [];
  mapUrlValues(url, (value, prefix) => {
    const isKey = isKeyPrefix(prefix) || isRandomValue(value);
    if (isKey && !PLACEHOLDER_PATTERN.test(value)) urlKeys.push(value);
    return value;
  });
  return urlKeys;
}

/** Replaces each key with a placeholder. Only the transport restores it, for one request. */
export function redactUrlKeys(url: string, urlKeys: readonly string[]): string {
  if (urlKeys.length === 0) return url;
  const decodedKeys = urlKeys.map(decodeUrlComponent);
  return mapUrlValues(url, (value) => {
    const index = decodedKeys.indexOf(decodeUrlComponent(value));
    return index < 0 ? value : `(hidden-key-${index + 1})`;
  });
}

export function restoreUrlKeys(url: string, urlKeys: readonly string[]): string {
  return mapUrlValues(
    url,
    (value) => urlKeys[Number(PLACEHOLDER_PATTERN.exec(value)?.[1]) - 1] ?? value,
  );
}
