import { createElement } from 'react';
import { PAGE_THEMES } from '../../../../shared/theme/palettes';
import { BookAppearanceFields } from '../../../../shared/widgets/book-appearance/book-appearance-fields.component';
import { useBookThemeName } from '../../../../shared/widgets/book-appearance/book-theme.hooks';
import type { ReadingMode } from '../reading-mode';
import { BookView } from './book-view.component';

export const bookMode: ReadingMode = {
  View: BookView,
  SettingsPanel: ({ item }) => createElement(BookAppearanceFields, { scope: item.id }),
  usePageColors: (item) => PAGE_THEMES[useBookThemeName(item.id)],
};
