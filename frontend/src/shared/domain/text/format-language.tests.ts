import { formatLanguage } from './format-language';

test.each([
  ['FR', 'French'],
  ['en-GB', 'English (GB)'],
  ['pt_BR', 'Portuguese (BR)'],
  ['grc', 'grc'],
])('formats the language tag %s as %s', (tag, expectedText) => {
  expect(formatLanguage(tag)).toBe(expectedText);
});
