export type OrganizerTables = object;

export const ORGANIZER_SCHEMA_V1: readonly string[] = [];
