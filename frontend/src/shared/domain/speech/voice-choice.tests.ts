import { normalizeLanguageTag, rankVoices } from './voice-choice';

it.each([
  ['en-GB', 'en-GB'],
  [' pt_br ', 'pt-BR'],
  ['eng', 'en'],
  ['fre', 'fr'],
  ['UND', undefined],
  ['mul', undefined],
  ['English', undefined],
  ['en-', undefined],
  ['', undefined],
  [undefined, undefined],
])('normalises the language tag %p to %p', (tag, expectedTag) => {
  expect(normalizeLanguageTag(tag)).toBe(expectedTag);
});

it("ranks voices by the book's language, and then by the device's region", () => {
  const voices = ['fr-FR', 'en-US', 'en_GB'].map((language) => ({ language }));
  expect(
    rankVoices(voices, { bookLanguage: 'en', deviceLanguage: 'en-GB' }).map(
      ({ language }) => language,
    ),
  ).toEqual(['en_GB', 'en-US', 'fr-FR']);
});
