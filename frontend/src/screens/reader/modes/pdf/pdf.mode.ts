import { createElement } from 'react';
import { PdfAppearanceFields } from '../../../../shared/widgets/pdf-appearance/pdf-appearance-fields.component';
import type { ReadingMode } from '../reading-mode';
import { usePdfAppearance } from './pdf-appearance.hooks';
import { PdfReader } from './pdf-reader.component';

export const pdfMode: ReadingMode = {
  View: PdfReader,
  SettingsPanel: ({ item }) => createElement(PdfAppearanceFields, { scope: item.id }),
  usePageColors: (item) => usePdfAppearance(item.id).pageColors,
};
