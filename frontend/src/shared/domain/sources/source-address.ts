import { decodeUrlComponent } from '../text/decode-url-component';
import { formatHttpUrl, parseHttpUrl, removeScheme } from './source-urls';

/** Also matches the WebDAV schemes of file managers, and a scheme that lost a colon or a slash. */
const SCHEME_PATTERN = /^(?:http|(?:web)?dav)(s?)(?::\/+|\/\/)/i;

export interface SourceAddress {
  /** It has a scheme only if one was typed. */
  url: string;
  username: string;
  password: string;
}

/** Reads an address as a person types or pastes it. Returns undefined if it names no host. */
export function parseSourceAddress(text: string): SourceAddress | undefined {
  const address = text
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/^[\s<"“]+|[\s>"”]+$/g, '')
    // A path can contain spaces. The scheme and the host cannot.
    .replace(/^(?:[a-z\s]+:[\s/]*\/)?[^/]*\/?\s*/i, (authority) => authority.replace(/\s/g, ''))
    .replace(/^opds:\/\//i, '');
  const schemeMatch = SCHEME_PATTERN.exec(address);
  const remainder = address.slice(schemeMatch?.[0].length);
  if (/^[a-z]+:\/\//i.test(remainder)) return undefined;
  const isSecure = schemeMatch ? Boolean(schemeMatch[1]) : /^[^/]*:443(?:\/|$)/.test(remainder);
  const parsedUrl = parseHttpUrl(`${isSecure ? 'https' : 'http'}://${remainder}`);
  if (!parsedUrl) return undefined;
  const url = formatHttpUrl(parsedUrl);
  return {
    url: schemeMatch || isSecure ? url : removeScheme(url),
    username: decodeUrlComponent(parsedUrl.username),
    password: decodeUrlComponent(parsedUrl.password),
  };
}
