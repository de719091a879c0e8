export const settings = {
  sections: { theme: 'Theme', library: 'Library', data: 'Your data', about: 'About' },
  themes: { dark: 'Dark', black: 'True black', light: 'Light', system: 'System' },
  readingDefaults: 'Reading defaults',
  readingFormat: 'Format',
  readingFormats: { book: 'Books and text', pdf: 'PDFs', comic: 'Comics' },
  allFormats: 'All formats',
  sources: 'Sources',
  sourcesDescription: 'Watched folders and servers',
  organizing: 'Automatic organisation',
  organizingDescription:
    'Detects series, authors and genres, and builds collections. To fill in missing details, it sends a book’s ISBN, title and author to Endleaf’s server, with nothing that identifies you.',
  storage: 'Storage used',
  storageDescription_one: '{{count}} file · {{free}} free on this device',
  storageDescription_other: '{{count}} files · {{free}} free on this device',
  export: 'Export highlights and notes',
  exportDescription: 'One Markdown file, in reading order',
  licences: 'Open-source licences',
  version: 'Version',
  erase: {
    row: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes every book, note, collection, source and setting from Endleaf on this device, and signs you out. It can’t be undone.\n\nYour original files and anything already synced to the cloud stay as they are.',
    confirm: 'Delete everything',
  },
} as const;
