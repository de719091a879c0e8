import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/button/button.component';
import { BottomSheet } from '../../components/modal/bottom-sheet.component';
import { useActionAfterHide } from '../../components/modal/modal.hooks';
import { FormTextField } from '../../components/text-field/form-text-field.component';
import { useDatabaseWrite } from '../../context/database-write.hooks';
import { useServices } from '../../context/services.context';
import { useAppDispatch } from '../../context/store.hooks';
import {
  addCollectionItems,
  saveCollection,
} from '../../database/repositories/collection.repository';
import { useListManualCollectionsQuery } from '../../services/library/collections.api';
import { noticeShown } from '../../services/notices/notices.slice';
import { CollectionRow } from '../collection-cells/collection-row.component';
import { useLabelFieldStyles } from '../label-field/label-field.styles';
import { nameFieldSchema } from './collection-name.schema';

const resolver = zodResolver(z.object({ name: nameFieldSchema }));

export interface AddToCollectionSheetProps {
  isVisible: boolean;
  itemIds: readonly string[];
  onClose: () => void;
  /** Called once the items are added and the sheet is hidden. */
  onAdded?: () => void;
}

/** Adds items to one of the user's manual collections, or to a new one. */
export function AddToCollectionSheet({
  isVisible,
  itemIds,
  onClose,
  onAdded,
}: AddToCollectionSheetProps): ReactElement {
  const { t } = useTranslation('collections');
  const styles = useLabelFieldStyles();
  const { generateUuid } = useServices().adapters;
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const { closeThenRun, runPendingAction } = useActionAfterHide(onClose);
  const { data: collections = [] } = useListManualCollectionsQuery({}, { skip: !isVisible });
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    defaultValues: { name: '' },
  });

  async function addItems({
    key,
    name,
    isNew,
  }: {
    key: string;
    name: string;
    isNew?: boolean;
  }): Promise<void> {
    const isCommitted = await writeDatabase(async (context) => {
      if (isNew)
        await saveCollection(context, { id: key, name, smart: false, rules: [], deleted: false });
      await addCollectionItems(context, { collectionId: key, itemIds });
    });
    if (!isCommitted) return;
    closeThenRun(() => {
      reset();
      dispatch(noticeShown({ message: t('addedTo', { name }) }));
      onAdded?.();
    });
  }
  const createCollection = handleSubmit(({ name }) =>
    addItems({ key: generateUuid(), name, isNew: true }),
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('addTo')}
      onClose={onClose}
      onHidden={runPendingAction}
    >
      <View style={styles.form}>
        {collections.map((collection) => (
          <CollectionRow key={collection.key} collection={collection} onPress={addItems} />
        ))}
        <FormTextField
          control={control}
          name="name"
          label={t('create')}
          placeholder={t('editor.name')}
          enterKeyHint="done"
          onSubmitEditing={() => createCollection()}
        />
        <Button
          variant="secondary"
          label={t('createAndAdd')}
          disabled={!isVisible}
          isBusy={formState.isSubmitting}
          onPress={() => createCollection()}
        />
      </View>
    </BottomSheet>
  );
}
