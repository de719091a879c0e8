export type SpeechTables = object;

export const SPEECH_SCHEMA_V1: readonly string[] = [];
