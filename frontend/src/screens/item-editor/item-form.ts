import { ITEM_KINDS, type MetadataValues } from '@endleaf/contracts/metadata';
import { z } from 'zod';
import { removeDuplicates } from '../../shared/domain/list-operations';
import { foldText } from '../../shared/domain/text/fold-text';
import { i18n } from '../../shared/i18n/i18n';

/** `draft` is typed text that is not yet a chip. Saving includes it. */
const labelListSchema = z
  .object({ labels: z.array(z.string()), draft: z.string() })
  .transform(({ labels, draft }) => appendLabel(labels, draft));

export const itemFormSchema = z.object({
  title: z.string().trim().min(1, i18n.t('itemDetails:editor.titleRequired')),
  authors: labelListSchema,
  series: z
    .string()
    .trim()
    .transform((text) => text || null),
  seriesIndex: z
    .string()
    .trim()
    .regex(/^(?:-?\d{1,6}(?:[.,]\d+)?)?$/, i18n.t('itemDetails:editor.invalidIndex'))
    .transform((text) => (text ? Number(text.replace(',', '.')) : null)),
  genres: labelListSchema,
  tags: labelListSchema,
  kind: z.enum(ITEM_KINDS),
  description: z
    .string()
    .trim()
    .transform((text) => text || null),
});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function appendLabel(labels: string[], text: string): string[] {
  return text.trim() ? removeDuplicates([...labels, text.trim()], foldText) : labels;
}

export function createFormInput(values: MetadataValues): ItemFormInput {
  return {
    title: values.title,
    authors: { labels: values.authors, draft: '' },
    series: values.series ?? '',
    seriesIndex: String(values.seriesIndex ?? ''),
    genres: { labels: values.genres, draft: '' },
    tags: { labels: values.tags, draft: '' },
    kind: values.kind,
    description: values.description ?? '',
  };
}

/** Returns only what the user changed, so that every other field stays automatic. */
export function extractEdits(
  output: ItemFormOutput,
  initialValues: MetadataValues,
): Partial<MetadataValues> {
  const edits: Partial<MetadataValues> = Object.fromEntries(
    Object.entries(output).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialValues[field as keyof ItemFormOutput]),
    ),
  );
  if (!('series' in edits || 'seriesIndex' in edits)) return edits;
  // A number is meaningful only in its series, and either may be inferred, so they are saved together.
  return {
    ...edits,
    series: output.series,
    seriesIndex: edits.series === null ? null : output.seriesIndex,
  };
}
