import { PAGE_THEMES } from '../../../../shared/theme/palettes';
import type { ReadingMode } from '../reading-mode';

export const comicMode: ReadingMode = {
  View: () => null,
  SettingsPanel: () => null,
  usePageColors: () => PAGE_THEMES.dark,
};
