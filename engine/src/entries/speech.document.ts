import type { SpeechContract } from '@endleaf/contracts/engine/speech';
import { BookProgress } from '../book/model/book-progress';
import type { Book } from '../book/model/book.types';
import { openBook } from '../book/model/open-book';
import { normalizeSpaces } from '../book/model/section-text';
import { connectDocument } from '../host/connect-document';
import { maskSilentText } from '../speech/speakable-text';
import { splitSentences } from '../speech/split-sentences';

connectDocument<SpeechContract>((host) => {
  let book: Book;
  let progress: BookProgress;

  return {
    async openBook({ source }) {
      book = await openBook(host.openFile(source.file), source);
      progress = new BookProgress(book);
      return {
        sectionCount: book.sections.length,
        contents: [...book.contents],
        language: book.language,
      };
    },

    async findPosition(target) {
      if ('percent' in target) {
        const { sectionIndex, fraction } = progress.locatePercent(target.percent);
        return {
          sectionIndex,
          charOffset: Math.floor(
            fraction * (await book.loadSection(sectionIndex)).text.value.length,
          ),
        };
      }
      const sectionIndex = book.findSectionIndex(target.locator);
      if (sectionIndex === null) return { sectionIndex: 0, charOffset: 0 };
      return {
        sectionIndex,
        charOffset:
          (await book.loadSection(sectionIndex)).resolveLocator(target.locator)?.start ?? 0,
      };
    },

    async listSentences({ sectionIndex }) {
      const content = await book.loadSection(sectionIndex);
      const sectionText = maskSilentText(content.text);
      return splitSentences(sectionText).flatMap(({ start, end }) => {
        const text = normalizeSpaces(sectionText.slice(start, end)).trim();
        if (!/[\p{L}\p{N}]/u.test(text)) return [];
        const position = { content, offset: start };
        return {
          text,
          charOffset: start,
          locator: content.createLocator({ start, end: start }),
          percent: progress.getPercent(position),
          contentsIndex: progress.findContentsIndex(position),
        };
      });
    },
  };
});
