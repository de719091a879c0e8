import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useCloseWhenFinished } from '../../shared/context/close-screen.hooks';
import { useDatabaseWrite } from '../../shared/context/database-write.hooks';
import { editItemValues } from '../../shared/database/repositories/item-edit.repository';
import type { Item } from '../../shared/domain/item';
import {
  createFormInput,
  extractEdits,
  type ItemFormInput,
  type ItemFormOutput,
  itemFormSchema,
} from './item-form';

const resolver = zodResolver(itemFormSchema);

export type ItemFormControl = Control<ItemFormInput, unknown, ItemFormOutput>;

interface ItemFormState {
  control: ItemFormControl;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  saveEdits: () => void;
}

export function useItemForm(item: Item): ItemFormState {
  const writeDatabase = useDatabaseWrite();
  // A lookup or a sync during the edit must neither reset the form nor count as an edit.
  const [initialItem] = useState(item);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: createFormInput(initialItem),
  });

  useCloseWhenFinished(isSaved);

  const submitForm = handleSubmit(async (output) => {
    const values = extractEdits(output, initialItem);
    setIsSaved(
      await writeDatabase((context) => editItemValues(context, { itemId: item.id, values })),
    );
  });
  return {
    control,
    hasUnsavedChanges: formState.isDirty && !isSaved,
    isSaving: formState.isSubmitting,
    saveEdits: () => void submitForm(),
  };
}
