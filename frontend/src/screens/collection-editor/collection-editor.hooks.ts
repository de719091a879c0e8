import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useDatabaseWrite } from '../../shared/context/database-write.hooks';
import { useServices } from '../../shared/context/services.context';
import { saveCollection } from '../../shared/database/repositories/collection.repository';
import type { Collection } from '../../shared/domain/library/collection';
import {
  collectionFormSchema,
  type CollectionFormValues,
  convertRuleToDraft,
  listFormRules,
} from './collection-form';

export type EditedCollection = Pick<Collection, 'key' | 'name' | 'rules'>;

interface CollectionEditor {
  control: Control<CollectionFormValues>;
  hasUnsavedChanges: boolean;
  submitForm: () => Promise<void>;
}

/** Without `collection`, the form creates a collection and then opens it. */
export function useCollectionEditor(collection: EditedCollection | undefined): CollectionEditor {
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { generateUuid } = useServices().adapters;
  const [id] = useState(() => collection?.key ?? generateUuid());
  const [isSaved, setIsSaved] = useState(false);
  const isNew = collection === undefined;
  const { control, handleSubmit, formState } = useForm<CollectionFormValues>({
    resolver: zodResolver(collectionFormSchema),
    defaultValues: {
      name: collection?.name ?? '',
      smart: collection?.rules !== null,
      rules: (collection?.rules ?? []).map((rule) => ({ draft: convertRuleToDraft(rule) })),
    },
  });

  // Leaving in an effect lets the discard guard see first that nothing is unsaved.
  useEffect(() => {
    if (!isSaved) return;
    navigation.dispatch(
      isNew
        ? StackActions.replace('CollectionDetails', { source: 'user', key: id })
        : StackActions.pop(),
    );
  }, [id, isNew, isSaved, navigation]);

  return {
    control,
    hasUnsavedChanges: formState.isDirty && !isSaved,
    submitForm: handleSubmit(async (values) => {
      const rules = values.smart ? listFormRules(values) : [];
      setIsSaved(
        await writeDatabase((context) =>
          saveCollection(context, { ...values, id, rules, deleted: false }),
        ),
      );
    }),
  };
}
