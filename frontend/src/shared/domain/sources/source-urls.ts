const LOCAL_HOST_PATTERNS = [
  /^(?:10|127)(?:\.\d+){3}$/,
  /^(?:192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))(?:\.\d+){2}$/,
  // 100.64.0.0/10, which private overlay networks use.
  /^100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7])(?:\.\d+){2}$/,
  /^\[(?:::1\]|f[cd][\da-f]{2}:|fe80:)/,
  /^[^.:]+$|\.(?:local|lan|home|internal|home\.arpa)$/,
];

/** Returns undefined for a malformed URL and for schemes other than HTTP and HTTPS. */
export function parseHttpUrl(text: string, baseUrl?: string): URL | undefined {
  try {
    const url = new URL(text, baseUrl);
    return /^https?:$/.test(url.protocol) ? url : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Omits the user information and the fragment. It also encodes the characters that the phones'
 * HTTP libraries would, because a Digest response covers the exact request target.
 */
export function formatHttpUrl({ origin, pathname, search }: URL): string {
  return origin + (pathname + search).replace(/[[\]{}|^`\\]|%(?![\da-f]{2})/gi, encodeURIComponent);
}

/** Returns the scheme, host and port of a formatted URL, or the host and port of a bare address. */
export function getOrigin(url: string): string {
  return /^(?:https?:\/\/)?[^/?]*/.exec(url)?.[0] ?? '';
}

export function removeScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

export function getHostName(url: string): string {
  return removeScheme(getOrigin(url)).replace(/:\d+$/, '');
}

export function upgradeScheme(url: string): string {
  return url.replace(/^http:/, 'https:');
}

/** Whether credentials for `trustedUrl` may go to `url`: the same origin, or its HTTPS form. */
export function isTrustedUrl(url: string, trustedUrl: string): boolean {
  const trustedOrigin = getOrigin(trustedUrl);
  return [trustedOrigin, upgradeScheme(trustedOrigin)].includes(getOrigin(url));
}

export function isLocalHost(hostName: string): boolean {
  return LOCAL_HOST_PATTERNS.some((pattern) => pattern.test(hostName));
}

/** Returns `url` and its ancestors, nearest first, without a query or a trailing slash. */
export function listPathPrefixes(url: string): string[] {
  const { origin, pathname } = new URL(url);
  const segments = [origin, ...pathname.split('/').filter(Boolean)];
  return segments.map((_segment, index) => segments.slice(0, segments.length - index).join('/'));
}
