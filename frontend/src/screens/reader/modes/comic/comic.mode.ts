import { type PageColors, PALETTES } from '../../../../shared/theme/palettes';
import { ComicAppearanceFields } from '../../../../shared/widgets/comic-appearance/comic-appearance-fields.component';
import type { ReadingMode } from '../reading-mode';
import { ComicView } from './components/comic-view.component';

const { screen, text, textSecondary, accent } = PALETTES.black;
const PAGE_COLORS: PageColors = { background: screen, text, textSecondary, link: accent };

export const comicMode: ReadingMode = {
  View: ComicView,
  SettingsPanel: ComicAppearanceFields,
  usePageColors: () => PAGE_COLORS,
};
