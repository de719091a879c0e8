export interface PageRange {
  offset: number;
  limit: number;
}

/** A contiguous part of an ordered list. */
export interface ListPage<Entry> {
  /** The filter and order of the list. */
  query: object;
  totalCount: number;
  offset: number;
  entries: Entry[];
}

/** A label of the alphabet index, and the index of the first entry under it. */
export interface IndexSection {
  label: string;
  entryIndex: number;
}

const NON_LETTER_LABEL = '#';

/** Scripts with too many initials to list. Each gets one section. */
const SCRIPT_LABELS: readonly [pattern: RegExp, label: string][] = [
  [/[\u3040-\u309f]/, 'あ'],
  [/[\u30a0-\u30ff]/, 'ア'],
  [/[\u3400-\u9fff]/, '字'],
  [/[\uac00-\ud7af]/, '가'],
];

function getSectionLabel(initial: string): string {
  if (!/\p{L}/u.test(initial)) return NON_LETTER_LABEL;
  return SCRIPT_LABELS.find(([pattern]) => pattern.test(initial))?.[1] ?? initial.toUpperCase();
}

/** `initialCounts` holds the first characters of the sort keys, in list order. */
export function createIndexSections(
  initialCounts: readonly { initial: string; entryCount: number }[],
): IndexSection[] {
  const sections: IndexSection[] = [];
  let entryIndex = 0;
  for (const { initial, entryCount } of initialCounts) {
    const label = getSectionLabel(initial);
    if (sections.at(-1)?.label !== label) sections.push({ label, entryIndex });
    entryIndex += entryCount;
  }
  return sections;
}
