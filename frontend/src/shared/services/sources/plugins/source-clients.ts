import type { SourceType } from '../../../domain/sources/source';
import type { SourceClient } from '../source-client';
import { calibreClient } from './calibre/calibre-client';
import { opdsClient } from './opds/opds-client';
import { webDavClient } from './webdav/webdav-client';

export const SOURCE_CLIENTS: Record<SourceType, SourceClient> = {
  opds: opdsClient,
  webdav: webDavClient,
  calibre: calibreClient,
};
