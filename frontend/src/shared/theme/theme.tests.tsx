import { PAGE_THEMES } from './palettes';
import { APP_THEMES, getReaderTheme } from './theme';

test.each([
  ['dark', 'light', 'dark'],
  ['dark', 'black', 'black'],
  ['light', 'black', 'light'],
  ['sepia', 'light', 'sepia'],
] as const)('a %s page in the %s theme has %s controls', (pageTheme, appTheme, expectedTheme) => {
  expect(getReaderTheme(PAGE_THEMES[pageTheme], APP_THEMES[appTheme])).toBe(
    APP_THEMES[expectedTheme],
  );
});
