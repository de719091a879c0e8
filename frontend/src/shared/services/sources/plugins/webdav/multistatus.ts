import { findSidecars, isSystemName } from '../../../../domain/import/directory-rules';
import { getExtension, getFormatByFileName } from '../../../../domain/import/file-format';
import { SourceError } from '../../../../domain/sources/source';
import { createDirectoryEntry, type SourceEntry } from '../../../../domain/sources/source-entry';
import { getOrigin } from '../../../../domain/sources/source-urls';
import { createUrlOriginKey } from '../../../../domain/sources/link-tokens';
import { decodeUrlComponent } from '../../../../domain/text/decode-url-component';
import { createTitleSortKey } from '../../../../domain/text/sort-keys';
import { classifyUnexpectedBody } from '../../http/request-failures';
import { getText, listChildren, parseXmlDocument, type XmlNode } from '../parse-document';

interface Resource {
  /** Decoded, without a trailing slash. */
  path: string;
  name: string;
  url: string;
  isDirectory: boolean;
  sizeBytes: number | null;
  modifiedAt: number | null;
}

/** Servers encode the same name differently. A name that is not UTF-8 keeps its bytes. */
function normalizeSegment(segment: string): string {
  const name = decodeUrlComponent(segment);
  return name === segment
    ? encodeURIComponent(name).replace(/%25(?=[\da-f]{2})/gi, '%')
    : encodeURIComponent(name);
}

/** Only the last segment of an href is used: behind a proxy, its host and prefix are often wrong. */
function readResource(response: XmlNode, directoryUrl: string, query: string): Resource {
  const href = getText(response, 'href');
  const absoluteHref = /^(?:https?:)?\//.test(href)
    ? href
    : directoryUrl + href.replace(/^\.(?:\/|$)/, '');
  const segments = absoluteHref
    .slice(getOrigin(absoluteHref).length)
    .replace(/\/+$/, '')
    .split('/');
  const segment = segments.at(-1) ?? '';
  // The properties that a server lacks are empty elements in a propstat of their own.
  const properties = listChildren(response, 'propstat').flatMap((node) =>
    listChildren(node, 'prop'),
  );
  const getProperty = (name: string): string =>
    properties.map((node) => getText(node, name)).find(Boolean) ?? '';
  const isDirectory =
    href.endsWith('/') ||
    properties.some(
      (node) => listChildren(listChildren(node, 'resourcetype')[0], 'collection').length > 0,
    );
  const sizeBytes = parseInt(getProperty('getcontentlength'), 10);
  return {
    path: segments.map(decodeUrlComponent).join('/'),
    name: decodeUrlComponent(segment),
    url: directoryUrl + normalizeSegment(segment) + (isDirectory ? '/' : '') + query,
    isDirectory,
    sizeBytes: sizeBytes >= 0 ? sizeBytes : null,
    modifiedAt: Date.parse(getProperty('getlastmodified')) || null,
  };
}

/** Removes the listed directory itself, which has the shortest path unless the server omits it. */
function listMembers(resources: Resource[], directoryUrl: string): Resource[] {
  const [first, ...others] = resources.sort((left, right) => left.path.length - right.path.length);
  if (!first) return [];
  const directoryPath = decodeUrlComponent(directoryUrl.slice(getOrigin(directoryUrl).length));
  const isMember =
    first.name !== '' &&
    first.path === directoryPath + first.name &&
    !others[0]?.path.startsWith(`${first.path}/`);
  if (!isMember && !first.isDirectory && others.length === 0) throw new SourceError('wrongType');
  return isMember ? resources : others;
}

function createFileEntry({ name, url, sizeBytes, modifiedAt }: Resource): SourceEntry {
  const file = {
    url,
    fileName: name,
    format: getFormatByFileName(name) ?? null,
    formatLabel: getExtension(name)?.toUpperCase() ?? '',
    sizeBytes,
    modifiedAt,
    // Another file that is saved under the same name is not a duplicate.
    originKey: `${createUrlOriginKey(url)}#${sizeBytes}:${modifiedAt}`,
  };
  return { id: url, title: name, files: [file] };
}

/** Parses the answer to a PROPFIND of depth 1. Directories come first, then files, by name. */
export function parseMultistatus({ url, text }: { url: string; text: string }): SourceEntry[] {
  const [root] = listChildren(parseXmlDocument(text, { ignoreAttributes: true }), 'multistatus');
  if (root === undefined) throw new SourceError(classifyUnexpectedBody(text));
  const [path = '', query = ''] = url.split(/(\?.*)/);
  const directoryUrl = path.replace(/\/?$/, '/');
  const members = listMembers(
    listChildren(root, 'response').map((node) => readResource(node, directoryUrl, query)),
    directoryUrl,
  ).filter(({ name }) => !isSystemName(name));
  const sidecars = findSidecars(members.filter(({ isDirectory }) => !isDirectory));
  const sidecarUrls = sidecars && {
    sidecarUrl: sidecars.metadata.url,
    coverUrl: sidecars.cover?.url,
    thumbnailUrl: sidecars.cover?.url,
  };
  return members
    .map((member) => ({
      member,
      sortKey: `${member.isDirectory ? 0 : 1}${createTitleSortKey(member.name)}`,
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ member }) =>
      member.isDirectory
        ? createDirectoryEntry(member.name, member.url)
        : { ...createFileEntry(member), ...(getFormatByFileName(member.name) && sidecarUrls) },
    );
}
