import type { MetadataField } from '@endleaf/contracts/metadata';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/button/button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
  MissingItemView,
} from '../../shared/components/status-view/status-view.component';
import type { Item } from '../../shared/domain/item';
import { useGetItemQuery } from '../../shared/services/items/items.api';
import { DiscardGuard } from '../../shared/widgets/discard-guard/discard-guard.component';
import { ItemFields } from './components/item-fields.component';
import { useItemForm } from './item-editor.hooks';

function ItemEditorForm({
  item,
  focusedField,
}: {
  item: Item;
  focusedField?: MetadataField;
}): ReactElement {
  const { t } = useTranslation(['itemDetails', 'common']);
  const navigation = useNavigation();
  const { control, hasUnsavedChanges, isSaving, saveEdits } = useItemForm(item);
  return (
    <ScreenLayout
      title={t('editor.title')}
      onBack={navigation.goBack}
      isScrollable
      actions={
        <Button variant="text" label={t('common:save')} isBusy={isSaving} onPress={saveEdits} />
      }
    >
      <ItemFields control={control} focusedField={focusedField} />
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScreenLayout>
  );
}

export function ItemEditorScreen({
  route,
}: StaticScreenProps<{ itemId: string; focusedField?: MetadataField }>): ReactElement {
  const { itemId, focusedField } = route.params;
  const { t } = useTranslation('itemDetails');
  const navigation = useNavigation();
  const { currentData: item, isError, refetch } = useGetItemQuery({ itemId });
  if (item) return <ItemEditorForm item={item} focusedField={focusedField} />;
  return (
    <ScreenLayout title={t('editor.title')} onBack={navigation.goBack}>
      {item === null && <MissingItemView onClose={navigation.goBack} />}
      {item === undefined && (isError ? <LoadErrorView onRetry={refetch} /> : <LoadingView />)}
    </ScreenLayout>
  );
}
