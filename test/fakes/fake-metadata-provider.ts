import type { CatalogMatch, LookupRequest } from '@endleaf/contracts/api/lookup';

/** Answers every request with `match`, after rejecting the first `failureCount` of them. */
export function createFakeMetadataProvider({
  match,
  failureCount = 0,
}: {
  match: CatalogMatch | null;
  failureCount?: number;
}) {
  const requests: LookupRequest[] = [];
  return {
    requests,
    async findMatch(request: LookupRequest) {
      if (requests.push(request) <= failureCount) throw new Error('Injected lookup failure');
      return match;
    },
  };
}
