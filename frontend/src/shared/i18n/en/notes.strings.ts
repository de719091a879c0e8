export const notes = {
  title: 'Highlights and notes',
  search: 'Search highlights and notes',
  allColours: 'All colours',
  export: 'Export as Markdown',
  exportFailed:
    'The export couldn’t be created. Check that your device has free space, then try again.',
  nothingToExport: 'There are no highlights or notes to export yet.',
  emptyTitle: 'No highlights or notes yet',
  emptyMessage:
    'While reading a book, PDF or text file, press and hold a word to highlight it or add a note.',
  noMatchesTitle: 'Nothing matches',
  noMatchesMessage: 'Try other words, or another colour.',
} as const;
