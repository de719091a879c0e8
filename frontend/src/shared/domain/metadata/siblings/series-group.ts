import { groupValues } from '../../list-operations';
import { isYear } from '../series/series-match';
import { selectPreferredLabel } from './preferred-label';
import type { SeriesEvidence, SeriesResolution } from './series-evidence';
import { splitIntoRuns } from './series-runs';

/** `Fahrenheit 451` and `Fahrenheit 911` are too far apart to confirm each other. */
const MAX_SIBLING_DISTANCE = 40;

function haveCommonAuthor(left: SeriesEvidence, right: SeriesEvidence): boolean {
  return left.authorKeys.some((key) => right.authorKeys.includes(key));
}

function canBeSiblings(left: SeriesEvidence, right: SeriesEvidence): boolean {
  if (left.index === right.index || left.isComic !== right.isComic) return false;
  return (
    left.isComic ||
    left.authorKeys.length === 0 ||
    right.authorKeys.length === 0 ||
    haveCommonAuthor(left, right)
  );
}

function listConfirmedMembers(members: readonly SeriesEvidence[]): SeriesEvidence[] {
  const volumes = members.filter(({ basis }) => basis !== 'unnumbered');
  const volumesByIndex = groupValues(volumes, ({ index }) =>
    index === null ? null : Math.floor(index),
  );
  const confirmed = volumes.filter((member) => {
    if (member.basis !== 'numbered') return true;
    const hasSiblingAt = (offset: number): boolean | undefined =>
      volumesByIndex
        .get(Math.floor(member.index ?? 0) + offset)
        ?.some((other) => canBeSiblings(member, other));
    for (let distance = 0; distance <= MAX_SIBLING_DISTANCE; distance++) {
      if (hasSiblingAt(distance) || hasSiblingAt(-distance)) return true;
    }
    return false;
  });
  const firstVolumes = members.filter((member) => {
    if (member.basis !== 'unnumbered') return false;
    const indexes = confirmed
      .filter((other) => haveCommonAuthor(member, other))
      .map(({ index }) => index ?? 0);
    return !indexes.includes(1) && indexes.some((index) => index > 1 && !isYear(index));
  });
  return [...confirmed, ...firstVolumes];
}

/** Returns the series of each member of one series name, or null for a member that has none. */
export function resolveSeriesGroup(
  members: readonly SeriesEvidence[],
): (SeriesResolution | null)[] {
  const runs = splitIntoRuns(listConfirmedMembers(members));
  const resolutions = new Map<SeriesEvidence, SeriesResolution>();
  for (const [run, runMembers] of runs) {
    const resolution = {
      label: selectPreferredLabel(runMembers),
      run,
      hasOtherRuns: runs.size > 1 || undefined,
    } as const;
    for (const member of runMembers) resolutions.set(member, resolution);
  }
  return members.map((member) => resolutions.get(member) ?? null);
}
