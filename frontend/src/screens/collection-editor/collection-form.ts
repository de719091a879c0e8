import { type Rule, ruleSchema } from '@endleaf/contracts/collection';
import { z } from 'zod';
import { i18n } from '../../shared/i18n/i18n';
import { nameFieldSchema } from '../../shared/widgets/add-to-collection/collection-name.schema';

/** A rule while it is being edited. `values` holds chosen options, and `text` holds typed input. */
export interface RuleDraft {
  field: Rule['field'];
  op: Rule['op'];
  values: string[];
  text: string;
}

const LABEL_OPERATORS = ['is', 'isNot', 'isAnyOf', 'contains'] as const;

export const RULE_FIELDS = ['type', 'author', 'series', 'genre', 'tag', 'unread', 'added'] as const;

export const OPERATORS_BY_FIELD = {
  type: ['is', 'isNot', 'isAnyOf'],
  author: LABEL_OPERATORS,
  series: LABEL_OPERATORS,
  genre: LABEL_OPERATORS,
  tag: LABEL_OPERATORS,
  unread: ['is'],
  added: ['withinDays'],
} as const satisfies Record<Rule['field'], readonly Rule['op'][]>;

const INITIAL_INPUTS: Partial<Record<Rule['field'], Partial<RuleDraft>>> = {
  type: { values: ['book'] },
  unread: { values: ['true'] },
  added: { text: '30' },
};

export function createRuleDraft(field: Rule['field']): RuleDraft {
  return {
    field,
    op: OPERATORS_BY_FIELD[field][0],
    values: [],
    text: '',
    ...INITIAL_INPUTS[field],
  };
}

export function convertRuleToDraft({ field, op, value }: Rule): RuleDraft {
  const isChoice = field === 'type' || field === 'unread' || op === 'isAnyOf';
  return {
    field,
    op,
    values: isChoice ? [value].flat().map(String) : [],
    text: isChoice ? '' : String(value),
  };
}

/** Changes the operator, and keeps as much of the input as the new operator takes. */
export function changeOperator(draft: RuleDraft, op: Rule['op']): RuleDraft {
  const labels = listDraftLabels(draft);
  if (op === 'isAnyOf') return { ...draft, op, values: labels, text: '' };
  return draft.field === 'type'
    ? { ...draft, op, values: labels.slice(0, 1) }
    : { ...draft, op, values: [], text: labels[0] ?? '' };
}

function listDraftLabels({ values, text }: RuleDraft): string[] {
  return [...new Set([...values, text.trim()].filter(Boolean))];
}

/** Returns null for an incomplete or invalid draft. */
export function parseRuleDraft(draft: RuleDraft): Rule | null {
  const { field, op } = draft;
  const labels = listDraftLabels(draft);
  const convertedValues: Partial<Record<Rule['field'], unknown>> = {
    unread: labels[0] === 'true',
    added: Number(labels[0]),
  };
  const value = convertedValues[field] ?? (op === 'isAnyOf' ? labels : labels[0]);
  return ruleSchema.safeParse({ field, op, value }).data ?? null;
}

export const collectionFormSchema = z
  .object({
    name: nameFieldSchema,
    smart: z.boolean(),
    rules: z.array(z.object({ draft: z.custom<RuleDraft>() })),
  })
  .superRefine(({ smart, rules }, context) => {
    if (!smart) return;
    const t = i18n.getFixedT(null, 'collections');
    if (rules.length === 0)
      context.addIssue({ code: 'custom', path: ['smart'], message: t('editor.rulesRequired') });
    for (const [index, { draft }] of rules.entries()) {
      if (parseRuleDraft(draft)) continue;
      const message = t(
        draft.field === 'added' ? 'editor.dayCountInvalid' : 'editor.valueRequired',
      );
      context.addIssue({ code: 'custom', path: ['rules', index, 'draft'], message });
    }
  });

export type CollectionFormValues = z.infer<typeof collectionFormSchema>;

/** Returns the complete rules of a form. */
export function listFormRules({ rules }: Pick<CollectionFormValues, 'rules'>): Rule[] {
  return rules.flatMap(({ draft }) => parseRuleDraft(draft) ?? []);
}
