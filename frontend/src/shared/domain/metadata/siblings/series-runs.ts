import { groupValues } from '../../list-operations';
import type { SeriesEvidence } from './series-evidence';

/** With this many unrelated authors and no repeated number, books form one multi-author series. */
const MIN_SHARED_SERIES_AUTHOR_COUNT = 3;

type Runs = Map<string | undefined, SeriesEvidence[]>;

/** A run starts in a stated year, or in the cover year of a first issue, which can lag by one. */
function listStartYears(members: readonly SeriesEvidence[]): number[] {
  const unedited = members.filter(({ basis }) => basis !== 'edited');
  const years = new Set(unedited.flatMap(({ year }) => year ?? []));
  const firstIssueYears = unedited.flatMap(
    ({ index, year, coverYear }) => (index === 1 && !year && coverYear) || [],
  );
  for (const year of firstIssueYears.sort()) {
    if (!years.has(year - 1) && !years.has(year + 1)) years.add(year);
  }
  return [...years].sort();
}

function splitByYear(members: readonly SeriesEvidence[], startYears: number[]): Runs {
  return groupValues(members, ({ year, coverYear }) => {
    const knownYear = year ?? coverYear;
    if (knownYear === undefined) return undefined;
    return String(startYears.filter((startYear) => startYear <= knownYear).at(-1) ?? startYears[0]);
  });
}

/** Groups members that are connected through shared authors, under the lowest author key. */
function groupByAuthors(members: readonly SeriesEvidence[]): Runs {
  const parents = new Map<string, string>();
  const findRoot = (key: string): string => {
    let root = key;
    for (let parent = parents.get(root); parent !== undefined; parent = parents.get(root))
      root = parent;
    if (root !== key) parents.set(key, root);
    return root;
  };
  for (const { authorKeys } of members) {
    const [lowest = '', ...others] = [...new Set(authorKeys.map(findRoot))].sort();
    for (const root of others) parents.set(root, lowest);
  }
  return groupValues(members, ({ authorKeys: [key] }) => key && findRoot(key));
}

function splitByAuthors(members: readonly SeriesEvidence[]): Runs {
  // A book that the user put in the series starts no run of its own.
  const groups = [...groupByAuthors(members)]
    .filter(([key, group]) => key !== undefined && group.some(({ basis }) => basis !== 'edited'))
    .sort(
      ([leftKey = '', left], [rightKey = '', right]) =>
        right.length - left.length || (leftKey < rightKey ? -1 : 1),
    );
  const indexes = groups.flatMap(([, group]) => [
    ...new Set(group.flatMap(({ index }) => index ?? [])),
  ]);
  const hasRepeatedIndex = new Set(indexes).size < indexes.length;
  const isSharedSeries =
    groups.length >= MIN_SHARED_SERIES_AUTHOR_COUNT || members.every(({ isComic }) => isComic);
  const separateGroups = isSharedSeries && !hasRepeatedIndex ? [] : groups;
  const keysByMember = new Map(
    separateGroups.flatMap(([key, group]) => group.map((member) => [member, key] as const)),
  );
  return groupValues(members, (member) => keysByMember.get(member) ?? groups[0]?.[0]);
}

/** Splits the items of one series name into runs, by first year or else by unrelated authors. */
export function splitIntoRuns(members: readonly SeriesEvidence[]): Runs {
  const startYears = listStartYears(members);
  if (startYears.length > 1) return splitByYear(members, startYears);
  const runs = splitByAuthors(members);
  return runs.size === 1 && startYears.length === 1
    ? new Map([[String(startYears[0]), [...members]]])
    : runs;
}
