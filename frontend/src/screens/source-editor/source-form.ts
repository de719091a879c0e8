import { z } from 'zod';
import { type Source, SOURCE_TYPES } from '../../shared/domain/sources/source';
import { parseSourceAddress } from '../../shared/domain/sources/source-address';
import { i18n } from '../../shared/i18n/i18n';

export const MAX_NAME_LENGTH = 60;

export const sourceFormSchema = z.object({
  type: z.enum(SOURCE_TYPES),
  address: z.string().transform((text, context) => {
    const address = parseSourceAddress(text);
    if (address) return address;
    const key = text.trim() === '' ? 'addressRequired' : 'addressInvalid';
    context.addIssue(i18n.t(`editor.${key}`, { ns: 'sources' }));
    return z.NEVER;
  }),
  username: z.string().trim(),
  // Spaces can be part of a password.
  password: z.string(),
  name: z.string().trim(),
});
export type SourceFormInput = z.input<typeof sourceFormSchema>;
export type SourceFormOutput = z.output<typeof sourceFormSchema>;

/** A saved password is never read into the form. */
export function createFormInput(source: Source | null): SourceFormInput {
  return {
    type: source?.type ?? 'opds',
    address: source?.baseUrl ?? '',
    username: source?.username ?? '',
    password: '',
    name: source?.name ?? '',
  };
}
