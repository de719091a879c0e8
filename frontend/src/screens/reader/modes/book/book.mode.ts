import { createElement } from 'react';
import { usePreferences } from '../../../../shared/context/preferences.hooks';
import { PAGE_THEMES } from '../../../../shared/theme/palettes';
import { BookAppearanceFields } from '../../../../shared/widgets/book-appearance/book-appearance-fields.component';
import { bookPreferences } from '../../../../shared/widgets/book-appearance/book.preferences';
import type { ReadingMode } from '../reading-mode';
import { BookView } from './book-view.component';

export const bookMode: ReadingMode = {
  View: BookView,
  SettingsPanel: ({ item }) => createElement(BookAppearanceFields, { scope: item.id }),
  usePageColors: (item) => PAGE_THEMES[usePreferences(bookPreferences, item.id).values.theme],
};
