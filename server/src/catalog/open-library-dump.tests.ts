import fc from 'fast-check';
import { formatDumpLine } from '../../../dev/backend/sample-catalog';
import { createIsbnSearchKey } from './catalog-entry';
import { parseDumpLine } from './open-library-dump';

it('keeps an edition whatever shape its optional fields have', () => {
  const fieldNames = fc.constantFrom(
    'subtitle',
    'description',
    'authors',
    'works',
    'subjects',
    'isbn_10',
    'isbn_13',
    'covers',
  );
  fc.assert(
    fc.property(fc.dictionary(fieldNames, fc.jsonValue()), (fields) => {
      const row = parseDumpLine(
        formatDumpLine('edition', { ...fields, key: '/books/OL1M', title: 'The\tTitle' }),
      );
      expect(row.searchKeys).toContain('title:title');
      expect(JSON.parse(row.json).subjects.every((subject) => typeof subject === 'string')).toBe(
        true,
      );
    }),
  );
});

it('gives an ISBN-10 and its ISBN-13 one search key', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (digits) => {
      expect([`${digits}-X`, `978 ${digits} 5`].map(createIsbnSearchKey)).toEqual(
        Array(2).fill(`isbn:978${digits}`),
      );
    }),
  );
});
