// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account.strings';
import { book } from './en/book.strings';
import { collections } from './en/collections.strings';
import { comic } from './en/comic.strings';
import { common } from './en/common.strings';
import { importing } from './en/importing.strings';
import { itemDetails } from './en/item-details.strings';
import { library } from './en/library.strings';
import { listen } from './en/listen.strings';
import { notes } from './en/notes.strings';
import { pdf } from './en/pdf.strings';
import { radar } from './en/radar.strings';
import { reader } from './en/reader.strings';
import { settings } from './en/settings.strings';
import { sources } from './en/sources.strings';

const MAX_QUOTED_LENGTH = 60;

/** One namespace per feature. */
const en = {
  account,
  book,
  collections,
  comic,
  common,
  importing,
  itemDetails,
  library,
  listen,
  notes,
  pdf,
  radar,
  reader,
  settings,
  sources,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt titles.
  interpolation: { escapeValue: false },
});

// `{{title, truncated}}` keeps a long name from pushing the rest of its sentence out of view.
i18n.services.formatter?.add('truncated', (value: string) => {
  const characters = [...value];
  return characters.length > MAX_QUOTED_LENGTH
    ? `${characters.slice(0, MAX_QUOTED_LENGTH).join('').trimEnd()}…`
    : value;
});
