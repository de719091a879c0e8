import type { CatalogMatch, LookupRequest } from '@endleaf/contracts/api/lookup';
import { getNextLookup } from '../../database/queries/lookup.queries';
import { completeLookup, recordLookupFailure } from '../../database/repositories/lookup.repository';
import { createLookupPatch } from '../../domain/metadata/lookup-rules';
import type { AppServices } from '../app-services';
import { applyCover } from '../items/cover.service';
import type { MetadataProvider } from './metadata-provider';

export type LookupOutcome = 'completed' | 'failed' | 'queueEmpty';

/** Sends the next queued request and applies the response. */
export async function runNextLookup(
  services: AppServices,
  provider: MetadataProvider,
): Promise<LookupOutcome> {
  const { database } = services;
  const lookup = await getNextLookup(database.db);
  if (!lookup) return 'queueEmpty';
  const { itemId, query } = lookup;
  let match: CatalogMatch | null;
  try {
    match = await provider.findMatch(JSON.parse(query) as LookupRequest);
  } catch {
    await database.write((context) => recordLookupFailure(context, { itemId }));
    return 'failed';
  }
  await applyCover(
    services,
    { itemId, coverBase64: match?.coverBase64 ?? null },
    (context, coverHash) =>
      completeLookup(context, {
        itemId,
        query,
        patch: match && createLookupPatch(match, coverHash),
      }),
  );
  return 'completed';
}
