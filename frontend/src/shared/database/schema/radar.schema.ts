import type { SqlBoolean } from '../column-types';

export interface RadarTables {
  radarStates: { itemId: string; snoozedUntil: number | null; dismissed: SqlBoolean };
}

export const RADAR_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE radarStates (
    itemId TEXT PRIMARY KEY,
    snoozedUntil INTEGER,
    dismissed INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER deleteRadarState AFTER UPDATE OF deleted ON items WHEN new.deleted = 1 BEGIN
    DELETE FROM radarStates WHERE itemId = new.id;
  END`,
];
