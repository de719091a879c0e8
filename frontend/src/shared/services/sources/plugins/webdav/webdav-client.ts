import { listPathPrefixes } from '../../../../domain/sources/source-urls';
import type { SourceClient } from '../../source-client';
import { parseMultistatus } from './multistatus';

const PROPFIND_REQUEST = {
  method: 'PROPFIND',
  // Apache and nginx refuse `Depth: infinity`.
  headers: { depth: '1', accept: '*/*', 'content-type': 'application/xml; charset=utf-8' },
  body: '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/><getlastmodified/></prop></propfind>',
};
/** A page of Nextcloud's web interface, or one of its endpoints above the user's files. */
const NEXTCLOUD_PATH_PATTERN =
  /\/(?:index\.php(?:\/.*)?|apps\/(?:files|dashboard)\b.*|login|remote\.php(?:\/dav(?:\/files)?)?)$/;

export const webDavClient: SourceClient = {
  isWatchable: true,
  listRootCandidates({ url, username }) {
    const [prefix = url] = listPathPrefixes(url);
    const directoryUrl = `${prefix}/${new URL(url).search}`;
    const installationUrl = prefix.replace(NEXTCLOUD_PATH_PATTERN, '');
    const nextcloudUrls = [
      // Preferred: for a login that is not the user id, such as an email address, the second URL
      // can list an empty directory instead of failing.
      `${installationUrl}/remote.php/webdav/`,
      `${installationUrl}/remote.php/dav/files/${encodeURIComponent(username)}/`,
    ];
    return installationUrl === prefix
      ? [directoryUrl, ...nextcloudUrls, `${prefix}/webdav/`, `${prefix}/dav/`]
      : [...nextcloudUrls, directoryUrl];
  },
  async listPage(transport, request) {
    const response = await transport.requestDocument({ ...request, ...PROPFIND_REQUEST });
    return { url: response.url, entries: parseMultistatus(response) };
  },
};
