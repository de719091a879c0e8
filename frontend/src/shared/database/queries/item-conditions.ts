import type { Facet, Rule } from '@endleaf/contracts/collection';
import type { ReadStatus } from '@endleaf/contracts/reading';
import { millisecondsInDay } from 'date-fns/constants';
import { type RawBuilder, sql } from 'kysely';
import type { ItemFilter } from '../../domain/library/library-query';
import { createFacetKey } from '../../domain/metadata/facet-keys';
import { foldText } from '../../domain/text/fold-text';
import { createMatchExpression } from '../../domain/text/search-text';

/** A SQL condition on the current `items` row. */
type ItemCondition = RawBuilder<boolean>;

/** Queries that evaluate "added within N days" receive the clock's time. */
export type AtTime<Argument> = Argument & { now: number };

function compileFacetCondition(facet: Facet, facetCondition: RawBuilder<unknown>): ItemCondition {
  return sql`items.id IN (SELECT itemId FROM itemFacets WHERE facet = ${facet} AND ${facetCondition})`;
}

/** Returns a condition on the current `itemFacets` row. */
export function compileLabelSearch(text: string): RawBuilder<boolean> {
  return sql`instr(foldedLabel, ${foldText(text.trim())}) > 0`;
}

export function compileFacetSearch(facet: Facet, text: string): ItemCondition {
  return compileFacetCondition(facet, compileLabelSearch(text));
}

function compileReadStatus(status: ReadStatus): ItemCondition {
  return status === 'unread'
    ? sql`items.id NOT IN (SELECT itemId FROM readStatuses WHERE status != 'unread')`
    : sql`items.id IN (SELECT itemId FROM readStatuses WHERE status = ${status})`;
}

function compileMembership(collectionId: string): ItemCondition {
  return sql`items.id IN (
    SELECT itemId FROM collectionMemberships WHERE collectionId = ${collectionId} AND deleted = 0)`;
}

function compileRule(rule: Rule, now: number): ItemCondition {
  if (rule.field === 'added') return sql`items.addedAt >= ${now - rule.value * millisecondsInDay}`;
  if (rule.field === 'unread') return sql`(${compileReadStatus('unread')}) = ${Number(rule.value)}`;
  if (rule.op === 'contains') return compileFacetSearch(rule.field, rule.value);
  const { field } = rule;
  const values = [rule.value].flat();
  const condition: ItemCondition =
    field === 'type'
      ? sql`items.kind IN (${sql.join(values)})`
      : compileFacetCondition(
          field,
          sql`key IN (${sql.join(values.map((label) => createFacetKey({ facet: field, label })))})`,
        );
  return rule.op === 'isNot' ? sql`NOT ${condition}` : condition;
}

/** Returns a condition on the current `annotations` row. */
export function compileNoteSearch(matchExpression: string): RawBuilder<boolean> {
  return sql`annotations.rowId IN (SELECT rowid FROM annotationSearch WHERE noteText MATCH ${matchExpression})`;
}

function compileSearch(searchText: string): ItemCondition {
  const matchExpression = createMatchExpression(searchText);
  // The full-text index holds no punctuation.
  if (matchExpression === null) return sql`instr(items.title, ${searchText}) > 0`;
  return sql`items.rowId IN (
    SELECT rowid FROM itemSearch WHERE text MATCH ${matchExpression}
    UNION ALL
    SELECT annotated.rowId FROM annotations JOIN items AS annotated ON annotated.id = annotations.itemId
    WHERE ${compileNoteSearch(matchExpression)})`;
}

/** Returns the condition for the items that are not deleted and satisfy `filter`. */
export function compileItemFilter({ filter, now }: AtTime<{ filter: ItemFilter }>): ItemCondition {
  const {
    kind,
    readStatus,
    searchText = '',
    rules = [],
    manualCollectionId,
    excludedCollectionId,
    facetValue,
  } = filter;
  const conditions = rules.map((rule) => compileRule(rule, now));
  // A unary plus stops SQLite from choosing an index for a term that most rows satisfy.
  if (kind) conditions.push(sql`+items.kind = ${kind}`);
  if (readStatus) conditions.push(compileReadStatus(readStatus));
  if (searchText) conditions.push(compileSearch(searchText));
  if (manualCollectionId) conditions.push(compileMembership(manualCollectionId));
  if (excludedCollectionId) conditions.push(sql`NOT ${compileMembership(excludedCollectionId)}`);
  if (facetValue) {
    const { facet, key } = facetValue;
    conditions.push(
      facet === 'series'
        ? sql`items.seriesKey = ${key}`
        : compileFacetCondition(facet, sql`key = ${key}`),
    );
  }
  // One character matches so many items that a covering index is faster than their table rows.
  const isSelective =
    manualCollectionId || facetValue || readStatus === 'reading' || searchText.length > 1;
  conditions.push(isSelective ? sql`+items.deleted = 0` : sql`items.deleted = 0`);
  return sql`${sql.join(conditions, sql` AND `)}`;
}
