import { type Facet, FACETS, type Rule, ruleSchema } from '@endleaf/contracts/collection';
import { ITEM_KINDS } from '@endleaf/contracts/metadata';
import fc from 'fast-check';
import { createSeededLibrary } from '../../../../../test/support/seeded-library';
import type { Item } from '../../domain/item';
import { createFacetKey } from '../../domain/metadata/facet-keys';
import { foldText } from '../../domain/text/fold-text';
import { deleteItem } from '../repositories/item.repository';
import { setReadStatus } from '../repositories/progress.repository';
import { getItem } from './item.queries';
import { listItemIds } from './library.queries';

const DAY_MS = 86_400_000;
const LABELS = [
  'Saga',
  'saga',
  'Émile Zola',
  'Zola, Emile',
  'Fantasy',
  '100%',
  'a_b',
  "O'Brien",
  '進撃の巨人',
  '"; --',
];

const label = fc.constantFrom(...LABELS);
const labels = fc.array(label, { maxLength: 3 });
const kind = fc.constantFrom(...ITEM_KINDS);
const facet = fc.constantFrom(...FACETS);
const equality = fc.constantFrom('is', 'isNot');

const seedArbitrary = fc.record({
  title: fc.constantFrom('Dust', 'Tides'),
  kind,
  authors: labels,
  series: fc.option(label),
  genres: labels,
  tags: labels,
  ageDays: fc.integer({ min: 0, max: 12 }).map((halfDays) => halfDays / 2),
  percent: fc.constantFrom(undefined, 30, 100),
});

const ruleArbitrary = fc
  .oneof(
    fc.record({ field: fc.constant('type'), op: equality, value: kind }),
    fc.record({
      field: fc.constant('type'),
      op: fc.constant('isAnyOf'),
      value: fc.array(kind, { minLength: 1, maxLength: 2 }),
    }),
    fc.record({ field: facet, op: equality, value: label }),
    fc.record({
      field: facet,
      op: fc.constant('contains'),
      value: fc.constantFrom('A', 'emi', 'É', '%', '_', "'", '巨人', 'e z'),
    }),
    fc.record({
      field: facet,
      op: fc.constant('isAnyOf'),
      value: fc.array(label, { minLength: 1, maxLength: 4 }),
    }),
    fc.record({ field: fc.constant('unread'), op: fc.constant('is'), value: fc.boolean() }),
    fc.record({
      field: fc.constant('added'),
      op: fc.constant('withinDays'),
      value: fc.integer({ min: 1, max: 6 }),
    }),
  )
  .map((rule) => ruleSchema.parse(rule));

function listLabels(item: Item, field: Facet) {
  return {
    author: item.authors,
    series: item.series === null ? [] : [item.series],
    genre: item.genres,
    tag: item.tags,
  }[field];
}

function matchesRule(item: Item, rule: Rule, now: number) {
  if (rule.field === 'added') return now - item.addedAt <= rule.value * DAY_MS;
  if (rule.field === 'unread') return (item.readStatus === 'unread') === rule.value;
  const { field, op } = rule;
  const hasValue = [rule.value]
    .flat()
    .some((value) =>
      field === 'type'
        ? item.kind === value
        : listLabels(item, field).some((itemLabel) =>
            op === 'contains'
              ? foldText(itemLabel).includes(foldText(value))
              : createFacetKey({ facet: field, label: itemLabel }) ===
                createFacetKey({ facet: field, label: value }),
          ),
    );
  return op === 'isNot' ? !hasValue : hasValue;
}

test('SQL rule results equal a plain reference filter', async () => {
  let partialMatchCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(seedArbitrary, { minLength: 8, maxLength: 16 }),
      fc.array(fc.array(ruleArbitrary, { maxLength: 3 }), { minLength: 20, maxLength: 30 }),
      async (seeds, ruleSets) => {
        const { database, db, itemIds, now } = await createSeededLibrary(seeds);
        await database.write(async (context) => {
          await deleteItem(context, { itemId: itemIds[0]! });
          await setReadStatus(context, { itemId: itemIds[1]!, status: 'unread' });
        });
        const items = (await Promise.all(itemIds.map((itemId) => getItem(db, { itemId })))).filter(
          (item) => item !== null,
        );
        for (const rules of ruleSets) {
          const expectedIds = items
            .filter((item) => rules.every((rule) => matchesRule(item, rule, now)))
            .map(({ id }) => id);
          const actualIds = await listItemIds(db, { filter: { rules }, sort: 'series', now });
          expect(actualIds.sort()).toEqual(expectedIds.sort());
          if (expectedIds.length > 0 && expectedIds.length < items.length) partialMatchCount += 1;
        }
      },
    ),
    { numRuns: 25 },
  );
  expect(partialMatchCount).toBeGreaterThan(150);
});

test('"added within N days" follows the clock', async () => {
  const { listTitles, now } = await createSeededLibrary([
    { title: 'New', ageDays: 1 },
    { title: 'Older', ageDays: 6 },
  ]);
  const filter = { rules: [{ field: 'added', op: 'withinDays', value: 7 } as const] };
  expect(await listTitles({ filter })).toEqual(['New', 'Older']);
  expect(await listTitles({ filter, now: now + 2 * DAY_MS })).toEqual(['New']);
});
