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

/** On-device text-to-speech. */
export interface SpeechSynthesizer {
  /** Returns the installed voices that work offline, best first. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when the utterance has ended or its signal has aborted. */
  speakUtterance(utterance: Utterance): Promise<void>;
  /**
   * Keeps speech running behind a locked screen until the returned function is called.
   * `onInterrupted` reports a call, unplugged headphones or the system's pause button.
   */
  startPlaybackSession(options: { title: string; onInterrupted: () => void }): () => void;
}
