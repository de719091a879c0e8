export const library = {
  title: 'Library',
  import: 'Import',
  notes: 'Notes',
  search: 'Search your library',
  emptyTitle: 'Your library is empty',
  emptyMessage:
    'Add the EPUB, PDF, CBZ, CBR and text files you own. Endleaf organises them for you.',
  importFiles: 'Import files',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
} as const;
