import type { Rule } from '@endleaf/contracts/collection';
import {
  changeOperator,
  collectionFormSchema,
  convertRuleToDraft,
  createRuleDraft,
  parseRuleDraft,
} from './collection-form';

test.each<Rule>([
  { field: 'type', op: 'isNot', value: 'comic' },
  { field: 'type', op: 'isAnyOf', value: ['book', 'document'] },
  { field: 'author', op: 'contains', value: 'Guin' },
  { field: 'tag', op: 'isAnyOf', value: ['a, b', 'true'] },
  { field: 'unread', op: 'is', value: false },
  { field: 'added', op: 'withinDays', value: 7 },
])('%j survives editing', (rule) => {
  expect(parseRuleDraft(convertRuleToDraft(rule))).toEqual(rule);
});

test.each(['', '0', '-3', '1.5', 'soon', '36501'])('%j is not a number of days', (text) => {
  expect(parseRuleDraft({ ...createRuleDraft('added'), text })).toBeNull();
});

test('a change of operator keeps the typed value', () => {
  const draft = changeOperator({ ...createRuleDraft('genre'), text: 'Horror' }, 'isAnyOf');
  expect(parseRuleDraft({ ...draft, text: 'Poetry' })?.value).toEqual(['Horror', 'Poetry']);
  expect(parseRuleDraft(changeOperator(draft, 'isNot'))?.value).toBe('Horror');
});

test.each([
  ['  ', false],
  ['📚'.repeat(60), true],
  ['a'.repeat(61), false],
])('the validity of the name %j is %j', (name, isValid) => {
  expect(collectionFormSchema.safeParse({ name, smart: false, rules: [] }).success).toBe(isValid);
});
