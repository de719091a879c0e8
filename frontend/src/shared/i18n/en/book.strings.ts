export const book = {
  page: 'Book page',
  section: 'Book text',
  damagedSection: 'This part of the book is missing or damaged. Turn the page to read on.',
  imageViewer: 'Picture',
  closeImage: 'Close picture',
  footnote: { title: 'Footnote', showInBook: 'Show in book' },
  errors: {
    damaged: 'This book is damaged. Import another copy of the file.',
    unreadable: 'The file couldn’t be read. Try again, or import it once more.',
    unresponsive:
      'This book keeps stopping the reader. Close other apps to free memory, then try again. Your position and notes are safe.',
  },
  appearance: {
    fontSize: 'Text size',
    smallerText: 'Smaller text',
    largerText: 'Larger text',
    font: 'Font',
    fonts: { publisher: 'Publisher', serif: 'Serif', sans: 'Sans', dyslexic: 'Dyslexic' },
    flow: 'Layout',
    flows: { paginated: 'Pages', scrolled: 'Scroll' },
    lineSpacing: 'Line spacing',
    lineSpacings: { tight: 'Tight', normal: 'Normal', relaxed: 'Relaxed', loose: 'Loose' },
    margin: 'Margins',
    margins: { narrow: 'Narrow', normal: 'Normal', wide: 'Wide' },
    justify: 'Justify text',
    justifyDescription: 'Even edges, with hyphenation',
  },
} as const;
