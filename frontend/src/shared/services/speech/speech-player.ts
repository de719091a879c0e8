import { Mutex } from 'async-mutex';
import type { PlaybackSession, SpeechSynthesizer } from '../../bridge/speech-synthesizer';
import type { SentenceSource, SpeechCursor } from './sentence-source';

export interface PlayerState {
  status: 'paused' | 'playing' | 'ended' | 'failed';
  cursor: SpeechCursor;
  rate: number;
  voiceId: string;
}

export interface PlayerOptions {
  title: string;
  source: SentenceSource;
  synthesizer: SpeechSynthesizer;
  /** Called at each sentence, pause, seek and change of setting. */
  onCheckpoint: (state: PlayerState) => void;
}

/** Speaks sentence by sentence. It advances on events alone, because Android pauses background timers. */
export class SpeechPlayer {
  private state: PlayerState;
  private readonly options: PlayerOptions;
  private readonly listeners = new Set<() => void>();
  private readonly seekMutex = new Mutex();
  private playback: AbortController | null = null;
  private session: PlaybackSession | null = null;

  constructor(initialState: Omit<PlayerState, 'status'>, options: PlayerOptions) {
    this.state = { ...initialState, status: 'paused' };
    this.options = options;
  }

  readonly getState = (): PlayerState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  startPlayback(): void {
    if (this.state.status !== 'playing') this.applyCommand({ status: 'playing' });
  }

  /** Keeps the system's media controls, so that the lock screen can resume. */
  pausePlayback(): void {
    if (this.state.status === 'playing') this.applyCommand({ status: 'paused' });
  }

  /** Pauses, and removes the system's media controls. */
  stopPlayback(): void {
    this.closeSession();
    this.pausePlayback();
  }

  changeSettings(settings: Partial<Pick<PlayerState, 'rate' | 'voiceId'>>): void {
    this.applyCommand(settings);
  }

  /** Seeks run in order, so that repeated skips add up. */
  seekTo(
    findTarget: (cursor: SpeechCursor, source: SentenceSource) => Promise<SpeechCursor | null>,
  ): Promise<void> {
    return this.seekMutex.runExclusive(() =>
      findTarget(this.state.cursor, this.options.source).then(
        (cursor) =>
          this.applyCommand({
            cursor: cursor ?? this.state.cursor,
            status: this.state.status === 'playing' ? 'playing' : 'paused',
          }),
        () => this.applyCommand({ status: 'failed' }),
      ),
    );
  }

  private setState(changes: Partial<PlayerState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
  }

  /** Stops the current utterance, and speaks on from the cursor if the new status is `playing`. */
  private applyCommand(changes: Partial<PlayerState>): void {
    const { title, synthesizer, onCheckpoint } = this.options;
    this.playback?.abort();
    this.setState(changes);
    onCheckpoint(this.state);
    if (this.state.status === 'paused') return this.session?.setPlaying(false);
    if (this.state.status !== 'playing') return this.closeSession();
    this.session ??= synthesizer.openPlaybackSession({
      title,
      onPlayRequested: () => this.startPlayback(),
      onPauseRequested: () => this.pausePlayback(),
    });
    this.session.setPlaying(true);
    this.playback = new AbortController();
    const { signal } = this.playback;
    this.speakSentences(signal).catch(
      () => signal.aborted || this.applyCommand({ status: 'failed' }),
    );
  }

  private async speakSentences(signal: AbortSignal): Promise<void> {
    const { source, synthesizer, onCheckpoint } = this.options;
    for (;;) {
      const { cursor, rate, voiceId } = this.state;
      // A section that fails to load is requested again, and reported, when speech reaches it.
      source.prefetchSections(cursor.sectionIndex).catch(() => undefined);
      await synthesizer.speakUtterance({
        text: cursor.sentence.text.slice(cursor.charIndex),
        voiceId,
        rate,
        signal,
        onWordStart: (charIndex) =>
          void (
            signal.aborted ||
            this.setState({ cursor: { ...cursor, charIndex: cursor.charIndex + charIndex } })
          ),
      });
      const nextCursor = await source.findAdjacentCursor(cursor, 1);
      if (signal.aborted) return;
      if (!nextCursor)
        return this.applyCommand({ status: 'ended', cursor: { ...cursor, charIndex: 0 } });
      this.setState({ cursor: nextCursor });
      onCheckpoint(this.state);
    }
  }
}
