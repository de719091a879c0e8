import type { TransferResponse } from '../../../bridge/file-transfer';
import type { PlatformAdapters } from '../../../bridge/platform-adapters';
import { createLinkTokenCipher } from '../../../domain/sources/link-tokens';
import { type SourceCredentials, SourceError } from '../../../domain/sources/source';
import {
  formatHttpUrl,
  getOrigin,
  isTrustedUrl,
  parseHttpUrl,
  upgradeScheme,
} from '../../../domain/sources/source-urls';
import { redactUrlKeys } from '../../../domain/sources/url-keys';
import { createAuthenticator, type RequestSender } from './authenticator';
import { classifyErrorStatus } from './request-failures';
import {
  type FileRequest,
  sendFileRequest,
  sendTextRequest,
  type TextRequest,
} from './single-requests';

const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const FILE_SIGNATURE_PATTERN = /^(?:PK|%PDF|Rar!)/;
const FILE_SIGNATURE_BYTES = 4;

/** Returns an absolute HTTP URL without credentials, or undefined for any other link. */
export type LinkResolver = (href: string | undefined, baseUrl?: string) => string | undefined;

export interface SourceDocument {
  /** The URL that answered, after redirects. */
  url: string;
  text: string;
  resolveLink: LinkResolver;
}

/**
 * The only holder of a source's secrets: every URL that it takes or returns has placeholders.
 * Methods follow redirects, and reject with a `SourceError` unless the status is 2xx.
 */
export interface SourceTransport {
  requestDocument(request: TextRequest): Promise<SourceDocument>;
  downloadFile(request: FileRequest): Promise<void>;
}

/** Scripts often serve books as `text/html`, so the media type alone does not identify a page. */
async function hasFileSignature({ fileStorage }: PlatformAdapters, path: string): Promise<boolean> {
  if (((await fileStorage.getFileSize({ path })) ?? 0) < FILE_SIGNATURE_BYTES) return false;
  const signature = await fileStorage.readRange({ path, offset: 0, length: FILE_SIGNATURE_BYTES });
  return FILE_SIGNATURE_PATTERN.test(atob(signature));
}

export function createSourceTransport(
  adapters: PlatformAdapters,
  { trustedUrl, credentials }: { trustedUrl: string; credentials: SourceCredentials },
): SourceTransport {
  const sendAuthenticated = createAuthenticator(credentials, adapters.generateUuid);
  const cipher = createLinkTokenCipher(credentials.tokenKey);

  function resolveLink(href: string | undefined, baseUrl: string): string | undefined {
    const parsedUrl = href ? parseHttpUrl(href, baseUrl) : undefined;
    if (!parsedUrl) return undefined;
    const url = cipher.encryptTokens(redactUrlKeys(formatHttpUrl(parsedUrl), credentials.urlKeys));
    // A server behind a TLS proxy often links to itself with `http:`.
    return getOrigin(upgradeScheme(url)) === getOrigin(baseUrl) ? upgradeScheme(url) : url;
  }

  async function followRedirects<Response extends TransferResponse>(
    { url, method = 'GET' }: TextRequest,
    sendRequest: RequestSender<Response>,
  ): Promise<Response & { url: string }> {
    let isTrusted = isTrustedUrl(url, trustedUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      // A link's own token is valid for the origin that the link names, such as a CDN.
      const requestUrl = cipher.decryptTokens(url);
      const response = await (isTrusted
        ? sendAuthenticated({ url: requestUrl, method }, sendRequest)
        : sendRequest(requestUrl, {}));
      if (response.status < 300) return { ...response, url };
      const nextUrl =
        REDIRECT_STATUSES.includes(response.status) && resolveLink(response.headers.location, url);
      if (!nextUrl) throw new SourceError(classifyErrorStatus(response.status));
      isTrusted &&= isTrustedUrl(nextUrl, url);
      url = nextUrl;
    }
    throw new SourceError('redirectLoop');
  }

  return {
    async requestDocument(request) {
      const { url, text } = await followRedirects(request, (url, headers) =>
        sendTextRequest(adapters, { ...request, url, headers: { ...request.headers, ...headers } }),
      );
      return { url, text, resolveLink: (href, baseUrl = url) => resolveLink(href, baseUrl) };
    },
    async downloadFile(request) {
      const { headers } = await followRedirects(request, (url, headers) =>
        sendFileRequest(adapters, { ...request, url, headers }),
      );
      const isHtml = /html/i.test(headers['content-type'] ?? '');
      if (isHtml && !(await hasFileSignature(adapters, request.targetPath)))
        throw new SourceError('loginPage');
    },
  };
}
