import type { Rule } from '@endleaf/contracts/collection';
import type { TFunction } from 'i18next';
import type { CollectionSummary } from '../../domain/library/collection';

type Translate = TFunction<['collections', 'library']>;

export function describeRule(t: Translate, rule: Rule): string {
  if (rule.field === 'added') return t('rules.added', { count: rule.value });
  if (rule.field === 'unread') return t(rule.value ? 'rules.unread' : 'rules.started');
  const labels =
    rule.field === 'type'
      ? [rule.value].flat().map((kind) => t(`library:kinds.${kind}`))
      : [rule.value].flat();
  return t('rules.comparison', {
    field: t(`fields.${rule.field}`),
    operator: t(`operators.${rule.op}`),
    value: labels.join(', '),
  });
}

/** Returns the year and author that distinguish runs of one series name. Empty for other collections. */
export function describeSeriesRun({ source, year, covers }: CollectionSummary): string {
  return source === 'series' ? [year, covers[0]?.authors[0]].filter(Boolean).join(' · ') : '';
}

export function describeCollection(t: Translate, collection: CollectionSummary): string {
  return [t('library:itemCount', { count: collection.itemCount }), describeSeriesRun(collection)]
    .filter(Boolean)
    .join(' · ');
}
