import fc from 'fast-check';
import { selectPageEntries } from './comic-pages';

function selectPageNames(names: string[]) {
  return selectPageEntries(names.map((name) => ({ name }))).map(({ name }) => name);
}

test.each([
  [['2.jpg', '2.5.jpg', '10.jpg']],
  [['p1.9.png', 'p1.10.png', 'P2.PNG']],
  [['ch2_01.jpg', 'ch2.5_01.jpg', 'ch10_01.jpg']],
  [['01.jpg', '01a.jpg', '01b.jpg', '02-03.jpg', '4.jpg']],
  [['Ch 1/9.jpg', 'Ch 1\\10.jpg', 'Ch 1 extra/1.jpg', 'Ch 1.5/1.jpg', 'Ch 10/1.jpg']],
  [['第２話.webp', '第１０話.avif']],
])('orders %j from any archive order', (expectedNames) => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(expectedNames, { minLength: expectedNames.length }),
      (names) => {
        expect(selectPageNames(names)).toEqual(expectedNames);
      },
    ),
  );
});

test('orders numbers by value, whatever their padding', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(5000)), (numbers) => {
      const names = numbers.map((number) => `${String(number).padStart(number % 6, '0')}.jpg`);
      expect(selectPageNames(names).map((name) => parseInt(name, 10))).toEqual(
        numbers.toSorted((left, right) => left - right),
      );
    }),
  );
});

test('ignores resource forks, hidden entries and other files', () => {
  expect(
    selectPageNames([
      '__MACOSX/a/1.jpg',
      'a/._1.jpg',
      '.thumbs/1.jpg',
      'Thumbs.db',
      'ComicInfo.xml',
      './a/1.jpg',
    ]),
  ).toEqual(['./a/1.jpg']);
});
