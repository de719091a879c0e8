import type { SourcePage } from '../../domain/sources/source-entry';
import type { SourceTransport } from './http/source-transport';

export interface PageRequest {
  url: string;
  signal?: AbortSignal;
}

/** One protocol. Methods reject with a `SourceError`. */
export interface SourceClient {
  /** Whether directories hold files that can be rescanned, as opposed to views of a catalogue. */
  isWatchable: boolean;
  /** Returns the URLs at which the server may have its first page, the most likely first. */
  listRootCandidates(address: { url: string; username: string }): string[];
  listPage(transport: SourceTransport, request: PageRequest): Promise<SourcePage>;
  /** `request.url` is a page's `searchUrl`. Later pages of the result come from `listPage`. */
  searchEntries?(
    transport: SourceTransport,
    request: PageRequest & { query: string },
  ): Promise<SourcePage>;
}
