import type { BookAppearance, BookContract } from '@endleaf/contracts/engine/book';
import { openBook } from '../book/model/open-book';
import { BookSession } from '../book/session/book-session';
import documentCss from '../book/session/document.css';
import { ReaderFonts } from '../book/view/reader-fonts';
import { connectDocument } from '../host/connect-document';
import { createPrefetchingReader } from '../host/prefetching-reader';

function applyDocumentAppearance({ colors, insets }: BookAppearance): void {
  const { style } = document.documentElement;
  style.setProperty('--background', colors.background);
  style.setProperty('--inset-top', `${insets.top}px`);
  style.setProperty('--inset-right', `${insets.right}px`);
}

document.head.appendChild(document.createElement('style')).textContent = documentCss;

connectDocument<BookContract>((host) => {
  const fonts = new ReaderFonts(host.readBinaryAsset);
  let session: BookSession | undefined;

  function getSession(): BookSession {
    if (!session) throw new Error('No book is open: call openBook first');
    return session;
  }

  return {
    async openBook({ source, openingRanges, locator, appearance, marks, labels }) {
      applyDocumentAppearance(appearance);
      const [book] = await Promise.all([
        openBook(createPrefetchingReader(host.openFile(source.file), openingRanges), source),
        fonts.loadFaces(appearance.font),
      ]);
      session = new BookSession({ host, book, fonts, appearance, marks, labels });
      const position = await session.navigator.showInitialPosition(locator);
      return {
        contents: book.contents.map(({ sectionIndex, ...entry }) => entry),
        isRightToLeft: book.isRightToLeft,
        location: session.describeLocation(position),
      };
    },
    setAppearance(appearance) {
      applyDocumentAppearance(appearance);
      return getSession().setAppearance(appearance);
    },
    setMarks: (marks) => getSession().setMarks(marks),
    goTo: (target) => getSession().navigator.goTo(target, 'jump'),
    turnPage: ({ step }) => getSession().navigator.turnPage(step),
    clearSelection: () => getSession().selection.clearSelection(),
    extendSelection: () => getSession().selection.extendSelection(),
    searchText: ({ searchId, query }) => getSession().searchText(searchId, query),
    endSearch: ({ searchId }) => getSession().endSearch(searchId),
    closeImage: () => getSession().imageViewer.closeImage(),
    checkLiveness: () => undefined,
  };
});
