import { RADAR_SNOOZE_DURATION_MS } from '../../domain/radar';
import { encodeBoolean } from '../column-types';
import type { WriteContext } from '../database.types';

export type RadarVisibility = 'visible' | 'snoozed' | 'dismissed';

export async function setRadarVisibility(
  context: WriteContext,
  { itemId, visibility }: { itemId: string; visibility: RadarVisibility },
): Promise<void> {
  await context.db
    .replaceInto('radarStates')
    .values({
      itemId,
      snoozedUntil: visibility === 'snoozed' ? context.now + RADAR_SNOOZE_DURATION_MS : null,
      dismissed: encodeBoolean(visibility === 'dismissed'),
    })
    .execute();
  context.reportChange('radar');
}
