import { collectionNameSchema, MAX_COLLECTION_NAME_LENGTH } from '@endleaf/contracts/collection';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

/** The contract's rule for a collection's name, with a message for users. */
export const nameFieldSchema = z
  .string()
  .trim()
  .refine(
    (name) => collectionNameSchema.safeParse(name).success,
    i18n.t('editor.nameLength', { ns: 'collections', maxLength: MAX_COLLECTION_NAME_LENGTH }),
  );
