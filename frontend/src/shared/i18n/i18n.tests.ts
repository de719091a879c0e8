import { i18n } from './i18n';

test.each([
  ['Dust', 'Dust'],
  ['𠮷'.repeat(61), `${'𠮷'.repeat(60)}…`],
])('a message quotes at most 60 characters of a title (%#)', (title, expectedText) => {
  expect(i18n.t('radar:snoozed', { title })).toBe(`“${expectedText}” will be back in 30 days`);
});
