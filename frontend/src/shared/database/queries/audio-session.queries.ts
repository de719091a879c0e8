import type { QueryBuilder } from '../database.types';
import type { AudioSession } from '../schema/speech.schema';

export function getAudioSession(
  db: QueryBuilder,
  { itemId }: { itemId: string },
): Promise<AudioSession | undefined> {
  return db.selectFrom('audioSessions').selectAll().where('itemId', '=', itemId).executeTakeFirst();
}
