export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface Utterance {
  text: string;
  voiceId: string;
  /** A multiple of the normal speed, from 0.5 to 2. */
  rate: number;
  signal: AbortSignal;
  /** Reports the index in `text` of each word as it begins. Some voices report none. */
  onWordStart: (charIndex: number) => void;
}

export interface PlaybackSessionOptions {
  title: string;
  /** Reports the play button of the lock screen or of headphones. */
  onPlayRequested: () => void;
  /** Reports their pause button, a call or unplugged headphones. */
  onPauseRequested: () => void;
}

/** The system's media controls for one item. */
export interface PlaybackSession {
  setPlaying(isPlaying: boolean): void;
  close(): void;
}

/** On-device text-to-speech. */
export interface SpeechSynthesizer {
  /** Returns the installed voices that work offline, best first. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when the utterance has ended or its signal has aborted. */
  speakUtterance(utterance: Utterance): Promise<void>;
  /** Speech continues behind a locked screen while the session is playing. It begins paused. */
  openPlaybackSession(options: PlaybackSessionOptions): PlaybackSession;
}
