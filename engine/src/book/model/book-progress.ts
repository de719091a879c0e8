import type { Book, BookContentsEntry, BookPosition, SectionContent } from './book.types';
import { findFirstElementIndex } from './binary-search';

/** Typical silent reading rates: about 240 words, or 450 CJK characters, a minute. */
const ALPHABETIC_CHARACTERS_PER_MINUTE = 1350;
const CJK_CHARACTERS_PER_MINUTE = 450;
/** The estimate of text per unit of weight starts as if this much plain prose had been read. */
const PRIOR_WEIGHT = 4000;

interface EntryOffset {
  contentsIndex: number;
  offset: number;
}

/** Converts positions to percentages, chapters and reading time, without loading other sections. */
export class BookProgress {
  private readonly book: Book;
  /** Element N is the total weight of the sections before section N. */
  private readonly startWeights = [0];
  private readonly totalWeight: number;
  private readonly entryOffsets = new WeakMap<SectionContent, EntryOffset[]>();
  private readonly sectionMinutes = new Map<number, number>();
  private sampledWeight = PRIOR_WEIGHT;
  private sampledMinutes = PRIOR_WEIGHT / ALPHABETIC_CHARACTERS_PER_MINUTE;

  constructor(book: Book) {
    this.book = book;
    let totalWeight = 0;
    for (const { weight } of book.sections) this.startWeights.push((totalWeight += weight));
    this.totalWeight = Math.max(1, totalWeight);
  }

  getPercent(position: BookPosition): number {
    return Math.min(100, (this.getWeightBefore(position) / this.totalWeight) * 100);
  }

  /** `fraction` is the part of the section's text that precedes the position. */
  locatePercent(percent: number): { sectionIndex: number; fraction: number } {
    const weight = (Math.max(0, percent) / 100) * this.totalWeight;
    const nextIndex = findFirstElementIndex(
      this.startWeights,
      (startWeight) => startWeight > weight,
    );
    const sectionIndex = Math.min(nextIndex, this.book.sections.length) - 1;
    const fraction = (weight - this.getStartWeight(sectionIndex)) / this.getWeight(sectionIndex);
    return { sectionIndex, fraction: Math.min(1, fraction) };
  }

  /** Returns the index of the last contents entry that starts at or before the position. */
  findContentsIndex({ content, offset }: BookPosition): number | undefined {
    const entry = this.listEntryOffsets(content).findLast(
      (candidate) => candidate.offset <= offset,
    );
    if (entry) return entry.contentsIndex;
    let [contentsIndex, latestSectionIndex]: [number | undefined, number] = [undefined, -1];
    this.book.contents.forEach(({ sectionIndex }, index) => {
      if (sectionIndex < content.index && sectionIndex >= latestSectionIndex)
        [contentsIndex, latestSectionIndex] = [index, sectionIndex];
    });
    return contentsIndex;
  }

  getSectionLabel(position: BookPosition): string {
    return this.book.contents[this.findContentsIndex(position) ?? -1]?.label ?? '';
  }

  estimateMinutesLeft(position: BookPosition): {
    minutesLeftInSection: number;
    minutesLeftInItem: number;
  } {
    const { content, offset } = position;
    const { length } = content.text.value;
    const minutesPerCharacter = this.getSectionMinutes(content) / Math.max(1, length);
    const getMinutesUntil = (sectionIndex: number): number =>
      (length - offset) * minutesPerCharacter +
      ((this.getStartWeight(sectionIndex) - this.getStartWeight(content.index + 1)) *
        this.sampledMinutes) /
        this.sampledWeight;
    const sectionCount = this.book.sections.length;
    const nextEntry = this.listEntryOffsets(content).find((entry) => entry.offset > offset);
    const nextChapterIndex = this.book.contents.reduce(
      (nearest: number, { sectionIndex }: BookContentsEntry) =>
        sectionIndex > content.index ? Math.min(nearest, sectionIndex) : nearest,
      sectionCount,
    );
    return {
      minutesLeftInSection: nextEntry
        ? (nextEntry.offset - offset) * minutesPerCharacter
        : getMinutesUntil(nextChapterIndex),
      minutesLeftInItem: getMinutesUntil(sectionCount),
    };
  }

  private getStartWeight(sectionIndex: number): number {
    return this.startWeights[sectionIndex] ?? this.totalWeight;
  }

  private getWeight(sectionIndex: number): number {
    return this.book.sections[sectionIndex]?.weight || 1;
  }

  private getWeightBefore({ content, offset }: BookPosition): number {
    const fraction = offset / Math.max(1, content.text.value.length);
    return this.getStartWeight(content.index) + fraction * this.getWeight(content.index);
  }

  private getSectionMinutes({ index, text }: SectionContent): number {
    const knownMinutes = this.sectionMinutes.get(index);
    if (knownMinutes !== undefined) return knownMinutes;
    const characters = text.value.replace(/\s{2,}/g, ' ');
    const alphabeticCount = characters.replace(/[\u3000-\u9FFF\uAC00-\uD7AF]+/g, '').length;
    const minutes =
      alphabeticCount / ALPHABETIC_CHARACTERS_PER_MINUTE +
      (characters.length - alphabeticCount) / CJK_CHARACTERS_PER_MINUTE;
    this.sectionMinutes.set(index, minutes);
    this.sampledMinutes += minutes;
    this.sampledWeight += this.getWeight(index);
    return minutes;
  }

  private listEntryOffsets(content: SectionContent): EntryOffset[] {
    const offsets =
      this.entryOffsets.get(content) ??
      this.book.contents
        .flatMap(({ sectionIndex, locator }, contentsIndex) =>
          sectionIndex === content.index
            ? { contentsIndex, offset: content.resolveLocator(locator)?.start ?? 0 }
            : [],
        )
        .sort((left, right) => left.offset - right.offset);
    this.entryOffsets.set(content, offsets);
    return offsets;
  }
}
