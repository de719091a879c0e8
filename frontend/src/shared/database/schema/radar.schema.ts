export type RadarTables = object;

export const RADAR_SCHEMA_V1: readonly string[] = [];
