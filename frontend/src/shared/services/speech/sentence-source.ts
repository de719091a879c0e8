import type { Sentence, TextPosition } from '@endleaf/contracts/engine/speech';
import { estimateSpeechSeconds, findWordStart } from '../../domain/speech/speech-text';

/** About nine hours of speech. The WebView that supplies the text may stop behind a locked screen. */
const PREFETCH_CHARACTER_COUNT = 500_000;

export interface SpeechCursor {
  sectionIndex: number;
  sentenceIndex: number;
  sentence: Sentence;
  /** The index in `sentence.text` of the current word. */
  charIndex: number;
}

/** Moves through a book's sentences, and keeps the upcoming ones in memory. */
export class SentenceSource {
  private readonly sections = new Map<number, Promise<Sentence[]>>();
  private readonly sectionCount: number;
  private readonly listSentences: (sectionIndex: number) => Promise<Sentence[]>;
  private prefetchStartIndex = -1;

  constructor({
    sectionCount,
    listSentences,
  }: {
    sectionCount: number;
    listSentences: (sectionIndex: number) => Promise<Sentence[]>;
  }) {
    this.sectionCount = sectionCount;
    this.listSentences = listSentences;
  }

  /** Returns the word at `position`, else the nearest sentence. Null means that the book has no text. */
  async findCursor({ sectionIndex, charOffset }: TextPosition): Promise<SpeechCursor | null> {
    const sentences = await this.loadSection(sectionIndex);
    const sentenceIndex = sentences.findIndex(
      (sentence) => sentence.charOffset + sentence.text.length > charOffset,
    );
    const sentence = sentences[sentenceIndex];
    if (sentence)
      return {
        sectionIndex,
        sentenceIndex,
        sentence,
        charIndex: findWordStart(sentence.text, charOffset - sentence.charOffset),
      };
    const sectionEnd = { sectionIndex, sentenceIndex: sentences.length };
    return (
      (await this.findAdjacentCursor(sectionEnd, 1)) ?? this.findAdjacentCursor(sectionEnd, -1)
    );
  }

  /** Returns null at either end of the book. */
  async findAdjacentCursor(
    origin: Pick<SpeechCursor, 'sectionIndex' | 'sentenceIndex'>,
    step: 1 | -1,
  ): Promise<SpeechCursor | null> {
    for (
      let { sectionIndex } = origin;
      sectionIndex >= 0 && sectionIndex < this.sectionCount;
      sectionIndex += step
    ) {
      const sentences = await this.loadSection(sectionIndex);
      const edgeIndex = step === 1 ? 0 : sentences.length - 1;
      const sentenceIndex =
        sectionIndex === origin.sectionIndex ? origin.sentenceIndex + step : edgeIndex;
      const sentence = sentences[sentenceIndex];
      if (sentence) return { sectionIndex, sentenceIndex, sentence, charIndex: 0 };
    }
    return null;
  }

  /** Returns the sentence start nearest to `seconds` of speech away. Negative values go back. */
  async skipSeconds(origin: SpeechCursor, seconds: number): Promise<SpeechCursor> {
    const step = seconds < 0 ? -1 : 1;
    let cursor = { ...origin, charIndex: 0 };
    let remainingSeconds =
      Math.abs(seconds) +
      step * estimateSpeechSeconds(origin.sentence.text.slice(0, origin.charIndex));
    for (
      let next = await this.findAdjacentCursor(cursor, step);
      next;
      next = await this.findAdjacentCursor(cursor, step)
    ) {
      const duration = estimateSpeechSeconds((step === 1 ? cursor : next).sentence.text);
      if (remainingSeconds < duration / 2 && cursor.sentence !== origin.sentence) break;
      remainingSeconds -= duration;
      cursor = next;
    }
    return cursor;
  }

  /** Loads the text from `startIndex` onwards and releases the rest. A later call ends an earlier one. */
  async prefetchSections(startIndex: number): Promise<void> {
    if (startIndex === this.prefetchStartIndex) return;
    this.prefetchStartIndex = startIndex;
    let endIndex = startIndex;
    for (
      let characterCount = 0;
      characterCount < PREFETCH_CHARACTER_COUNT && endIndex < this.sectionCount;
      endIndex += 1
    ) {
      for (const { text } of await this.loadSection(endIndex)) characterCount += text.length;
      if (startIndex !== this.prefetchStartIndex) return;
    }
    for (const index of this.sections.keys())
      if (index < startIndex - 1 || index > endIndex) this.sections.delete(index);
  }

  loadSection(sectionIndex: number): Promise<Sentence[]> {
    const section =
      this.sections.get(sectionIndex) ??
      this.listSentences(sectionIndex).catch((error: unknown) => {
        this.sections.delete(sectionIndex);
        throw error;
      });
    this.sections.set(sectionIndex, section);
    return section;
  }
}
