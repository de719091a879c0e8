export interface AudioSession {
  itemId: string;
  /** The index of the book's section. */
  chapterIndex: number;
  charOffset: number;
  rate: number;
  voiceId: string;
  /** The reading position that `charOffset` refines. Reading on elsewhere makes the offset stale. */
  locator: string;
}

export interface SpeechTables {
  audioSessions: AudioSession;
}

export const SPEECH_SCHEMA_V1: readonly string[] = [
  `CREATE TABLE audioSessions (
    itemId TEXT PRIMARY KEY,
    chapterIndex INTEGER NOT NULL,
    charOffset INTEGER NOT NULL,
    rate REAL NOT NULL,
    voiceId TEXT NOT NULL,
    locator TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER deleteAudioSession AFTER UPDATE OF deleted ON items WHEN new.deleted = 1 BEGIN
    DELETE FROM audioSessions WHERE itemId = new.id;
  END`,
];
