import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { useConfirmation } from '../../../shared/components/modal/confirmation.hooks';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { saveCollection } from '../../../shared/database/repositories/collection.repository';
import type { Collection } from '../../../shared/domain/library/collection';

export function UserCollectionActions({
  collection: { key, name, rules },
}: {
  collection: Collection;
}): ReactElement {
  const { t } = useTranslation(['collections', 'common']);
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { requestConfirmation, dialogProps } = useConfirmation(deleteCollection);

  async function deleteCollection(): Promise<void> {
    const tombstone = { id: key, name, smart: rules !== null, rules: [], deleted: true };
    if (await writeDatabase((context) => saveCollection(context, tombstone))) navigation.goBack();
  }

  return (
    <>
      <ToolbarButton icon={Trash} label={t('delete')} onPress={requestConfirmation} />
      <ToolbarButton
        icon={Pencil}
        label={t('edit')}
        onPress={() =>
          navigation.navigate('CollectionEditor', { collection: { key, name, rules } })
        }
      />
      <PromptDialog
        {...dialogProps}
        title={t('deleteTitle', { name })}
        message={t('deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
      />
    </>
  );
}
