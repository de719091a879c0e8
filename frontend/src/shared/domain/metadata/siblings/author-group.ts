import { groupValues } from '../../list-operations';
import { orderAuthorName } from '../author-names';
import { createFacetKey } from '../facet-keys';
import { selectPreferredLabel } from './preferred-label';

export interface AuthorEvidence {
  name: string;
  /** True for a part of a file name, which is an author only if the library knows it as one. */
  isCandidate?: true;
}

/**
 * Returns the displayed name for each member of one `createAuthorGroupKey`, or null for an unknown
 * candidate. A name without middle initials merges with a fuller one only when just one exists.
 */
export function resolveAuthorGroup(
  members: readonly AuthorEvidence[],
  groupKey: string,
): (string | null)[] {
  const keysByName = new Map(
    [...new Set(members.map(({ name }) => name))].map((label) => [
      label,
      createFacetKey({ facet: 'author', label }),
    ]),
  );
  const knownForms = groupValues(
    members.filter(({ isCandidate }) => !isCandidate),
    ({ name }) => keysByName.get(name),
  );
  const labels = new Map(
    [...knownForms].map(([key, uses]) => [
      key,
      selectPreferredLabel(uses.map(({ name }) => ({ label: orderAuthorName(name), rank: 0 }))),
    ]),
  );
  const [fullKey, ...otherFullKeys] = [...labels.keys()].filter((key) => key !== groupKey);
  return members.map(({ name }) => {
    const key = fullKey === undefined ? groupKey : keysByName.get(name);
    return (
      labels.get(key === groupKey && otherFullKeys.length === 0 ? (fullKey ?? key) : key) ?? null
    );
  });
}
