import type { WriteContext } from '../database.types';
import type { AudioSession } from '../schema/speech.schema';

export async function saveAudioSession(
  context: WriteContext,
  session: AudioSession,
): Promise<void> {
  await context.db.replaceInto('audioSessions').values(session).execute();
}
