import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../shared/components/button/button.component';
import { ToolbarButton } from '../../shared/components/button/toolbar-button.component';
import { PromptDialog } from '../../shared/components/modal/prompt-dialog.component';
import { useCardColumns } from '../../shared/components/paged-list/card-columns.hooks';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
  MissingItemView,
} from '../../shared/components/status-view/status-view.component';
import { useAppSelector } from '../../shared/context/store.hooks';
import { useGetItemQuery } from '../../shared/services/items/items.api';
import { selectSyncLink } from '../../shared/services/sync/sync.slice';
import { ItemAnnotationList } from '../../shared/widgets/annotation-list/item-annotation-list.component';
import { ExpandableText } from './components/expandable-text.component';
import { FieldSection, FileSection } from './components/fact-sections.component';
import { ItemActions } from './components/item-actions.component';
import { CollectionChips, FacetChips } from './components/item-chips.component';
import { ItemHeader } from './components/item-header.component';
import { MetadataSection } from './components/metadata-section.component';
import { useItemDeletion } from './item-details.hooks';
import { useItemDetailsStyles } from './item-details.styles';

export function ItemDetailsScreen({ route }: StaticScreenProps<{ itemId: string }>): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation(['itemDetails', 'common']);
  const navigation = useNavigation();
  const styles = useItemDetailsStyles();
  const { currentData, isError, refetch } = useGetItemQuery({ itemId });
  const isLibrarySynced = useAppSelector(selectSyncLink) !== null;
  const hasTwoPanes = useCardColumns().columnCount > 1;
  const paneStyle = hasTwoPanes && styles.pane;
  const deletion = useItemDeletion();
  const item = currentData ?? deletion.item ?? currentData;

  if (!item) {
    return (
      <ScreenLayout title={t('title')} onBack={navigation.goBack} isFullWidth={hasTwoPanes}>
        {item === null && <MissingItemView onClose={navigation.goBack} />}
        {item === undefined && (isError ? <LoadErrorView onRetry={refetch} /> : <LoadingView />)}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      onBack={navigation.goBack}
      isScrollable
      isFullWidth={hasTwoPanes}
      actions={
        <ToolbarButton
          icon={Pencil}
          label={t('editor.title')}
          onPress={() => navigation.navigate('ItemEditor', { itemId })}
        />
      }
    >
      <View style={hasTwoPanes && styles.panes}>
        <View style={paneStyle}>
          <ItemHeader item={item} />
          {item.description ? <ExpandableText text={item.description} /> : null}
          <FacetChips item={item} />
          <ItemActions item={item} />
          <CollectionChips itemId={itemId} />
          <ItemAnnotationList itemId={itemId} />
        </View>
        <View style={paneStyle}>
          <FieldSection
            item={item}
            onEdit={(focusedField) => navigation.navigate('ItemEditor', { itemId, focusedField })}
          />
          <MetadataSection item={item} />
          <FileSection item={item} />
          <Button
            variant="danger"
            icon={Trash2}
            label={t('delete')}
            onPress={() => deletion.requestDeletion(item)}
            style={styles.deleteButton}
          />
        </View>
      </View>
      <PromptDialog
        {...deletion.dialogProps}
        title={t('deleteTitle')}
        message={t(`deleteMessage.${isLibrarySynced ? 'synced' : 'local'}`, {
          title: item.title,
        })}
        confirmLabel={t('common:delete')}
        isDestructive
      />
    </ScreenLayout>
  );
}
