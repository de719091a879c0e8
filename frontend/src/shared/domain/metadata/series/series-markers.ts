export type MarkerType =
  'volume' | 'book' | 'chapter' | 'issue' | 'part' | 'shortVolume' | 'shortChapter';

/** A word or sign with its number, such as `Vol. 3`, `#3`, `Book Three` or `3巻`. */
export interface SeriesMarker {
  type: MarkerType;
  start: number;
  end: number;
  value: number;
  isPadded: boolean;
}

const CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );
const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const HAN_DIGITS = '〇一二三四五六七八九';

const WORD_START = String.raw`(?<![\p{L}\d'’])`;
const WORD_END = String.raw`(?![\p{L}\d])`;
const DECIMAL = String.raw`\d{1,4}(?:\.\d{1,3}|½)?`;
const RANGE_END = String.raw`(?:-[vc]?${DECIMAL})?`;
/** A numeral that is also a word counts only before punctuation or `of`: `The Book I Wrote` has none. */
const WORD_NUMERAL = String.raw`(?<=[ .])(?:${CARDINALS.join('|')}|(?=[IVX])X{0,3}(?:IX|IV|V?I{0,3}))(?=$|[:,.)\]]| [-–—([]| of )`;

function createWordPattern(words: string): RegExp {
  return new RegExp(
    String.raw`${WORD_START}(?:${words})\.?[ -]?#?(${DECIMAL}|${WORD_NUMERAL})${RANGE_END}(?!\d)`,
    'giu',
  );
}

function createLetterPattern(letters: string): RegExp {
  return new RegExp(
    String.raw`${WORD_START}[${letters}]\.?(${DECIMAL})${RANGE_END}(?=(?:(?:ch?|[vx])\d+)?${WORD_END})`,
    'giu',
  );
}

function createCounterPattern(counters: string): RegExp {
  return new RegExp(
    String.raw`(?:[第제] ?|(?<![\d全]))(${DECIMAL}|(?<=第)[${HAN_DIGITS}十]{1,3})${RANGE_END} ?[${counters}](?![가-힣ぁ-ゟ])`,
    'gu',
  );
}

const MARKER_PATTERNS: [MarkerType, RegExp][] = [
  ['volume', createWordPattern('volume[ns]?|vols?|tom[eo]|тома?|tập|เล่มที่|เล่ม')],
  ['book', createWordPattern('book|bk|band|bd|buch|livre|libro|deel|книга')],
  [
    'chapter',
    createWordPattern('chapters?|chap|chp|ch|chapitre|cap[ií]tulo|kapitel|глав[аы]|ตอนที่|บทที่'),
  ],
  ['issue', createWordPattern('issue|heft|prog')],
  [
    'issue',
    new RegExp(String.raw`(?:\b[Ii]ssue )?(?<!\b[CF])# ?(-?${DECIMAL}|½)${RANGE_END}(?!\d)`, 'gu'),
  ],
  ['part', createWordPattern('part|pt|teil|partie|episode|ep|no|nr|n[°º.]|№|number|часть')],
  ['shortVolume', createLetterPattern('vt')],
  ['shortChapter', createLetterPattern('c')],
  ['shortChapter', new RegExp(String.raw`(?<=\bv\d{1,3})ch?(${DECIMAL})`, 'giu')],
  ['volume', createCounterPattern('巻卷册冊권')],
  ['volume', new RegExp(`[巻卷] ?(${DECIMAL})`, 'gu')],
  ['chapter', createCounterPattern('話话화회')],
];

function parseNumeral(numeral: string): number {
  if (/[\d½]/.test(numeral)) return Number(numeral.replace('½', '.5'));
  const cardinalIndex = CARDINALS.indexOf(numeral.toLowerCase());
  if (cardinalIndex >= 0) return cardinalIndex + 1;
  if (/^[IVX]+$/i.test(numeral)) {
    const units = numeral.toUpperCase().replace(/^X+/, '');
    return (numeral.length - units.length) * 10 + ROMAN_UNITS.indexOf(units);
  }
  const digits = numeral.replace(/^十/, '一十').replace(/十$/, '〇').replace('十', '');
  return Number([...digits].map((digit) => HAN_DIGITS.indexOf(digit)).join(''));
}

/** Returns the markers of `text` from left to right. They do not overlap. */
export function findSeriesMarkers(text: string): SeriesMarker[] {
  const markers: SeriesMarker[] = [];
  for (const [type, pattern] of MARKER_PATTERNS) {
    // `matchAll` would compile a copy of the pattern on each call.
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const numeral = match[1] ?? '';
      const value = parseNumeral(numeral);
      markers.push({
        type,
        start: match.index,
        end: pattern.lastIndex,
        value,
        isPadded: /^0\d/.test(numeral),
      });
    }
  }
  markers.sort((left, right) => left.start - right.start);
  return markers.filter((marker, index) => marker.start >= (markers[index - 1]?.end ?? 0));
}
