import type { CatalogMatch, LookupRequest } from '@endleaf/contracts/api/lookup';

export interface MetadataProvider {
  /** Resolves to null unless exactly one work matches. Rejects when the request should be retried. */
  findMatch(request: LookupRequest): Promise<CatalogMatch | null>;
}
