import {
  lookupResponseSchema,
  lookupQuerySchema,
  MAX_LOOKUP_TERM_LENGTH,
} from '@endleaf/contracts/api/lookup';
import { type BackendServices, requestBackend } from '../../../account/backend-request';
import type { MetadataProvider } from '../../metadata-provider';

/** Also removes lone surrogates, which a URL cannot encode. */
function truncateTerm(term: string | undefined): string | undefined {
  return term?.slice(0, MAX_LOOKUP_TERM_LENGTH).replace(/[\ud800-\udfff]/gu, '');
}

/** Looks books up anonymously: a request carries no token, device id or file name. */
export function createBackendMetadataProvider(services: BackendServices): MetadataProvider {
  return {
    async findMatch({ isbn, title, author }) {
      const query = lookupQuerySchema.safeParse({
        isbn: truncateTerm(isbn),
        title: truncateTerm(title),
        author: truncateTerm(author),
      }).data;
      if (!query) return null;
      const { match } = await requestBackend(services, {
        method: 'GET',
        path: '/lookup',
        query,
        responseSchema: lookupResponseSchema,
      });
      return match;
    },
  };
}
