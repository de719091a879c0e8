import { ITEM_KINDS } from '@endleaf/contracts/metadata';
import BookCheck from 'lucide-react-native/icons/book-check';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Layers from 'lucide-react-native/icons/layers';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { ListRow } from '../../components/list-row/list-row.component';
import { BottomSheet } from '../../components/modal/bottom-sheet.component';
import { useActionAfterHide } from '../../components/modal/modal.hooks';
import { PromptDialog } from '../../components/modal/prompt-dialog.component';
import { ProgressBar } from '../../components/progress-bar/progress-bar.component';
import { Touchable } from '../../components/touchable/touchable.component';
import { useAppDispatch } from '../../context/store.hooks';
import { editItemValues } from '../../database/repositories/item-edit.repository';
import { deleteItem } from '../../database/repositories/item.repository';
import { setReadStatus } from '../../database/repositories/progress.repository';
import { noticeShown } from '../../services/notices/notices.slice';
import { useAppTheme } from '../../theme/theme';
import { AddToCollectionSheet } from '../add-to-collection/add-to-collection.sheet';
import { BulkSeriesForm } from './bulk-series-form.component';
import { BulkTagsForm } from './bulk-tags-form.component';
import { type ItemOperation, useBulkWrite } from './bulk-write.hooks';
import type { ItemSelection } from './item-selection.hooks';
import { useItemSelectionStyles } from './item-selection.styles';

const ACTIONS = [
  { name: 'collect', icon: FolderPlus, caption: 'bulk.collect', title: 'collections:addTo' },
  { name: 'series', icon: Layers, caption: 'bulk.series', title: 'bulk.setSeries' },
  { name: 'kind', icon: Shapes, caption: 'kind', title: 'bulk.setKind' },
  { name: 'tags', icon: Tags, caption: 'bulk.tags', title: 'bulk.setTags' },
  { name: 'status', icon: BookCheck, caption: 'readStatus', title: 'bulk.setStatus' },
  { name: 'delete', icon: Trash, caption: 'common:delete', title: 'common:delete' },
] as const;

/** The actions for the selected items. A completed action ends selection mode. */
export function BulkActionToolbar({
  selection: { selectedIds, endSelection },
}: {
  selection: ItemSelection;
}): ReactElement {
  const { t } = useTranslation(['library', 'collections', 'common']);
  const styles = useItemSelectionStyles();
  const { colors, sizes } = useAppTheme();
  const dispatch = useAppDispatch();
  const itemIds = useMemo(() => [...selectedIds], [selectedIds]);
  const count = itemIds.length;
  const { percent, writeItems } = useBulkWrite(itemIds);
  const [action, setAction] = useState<(typeof ACTIONS)[number]>(ACTIONS[0]);
  const [isOpen, setIsOpen] = useState(false);
  const closeModal = (): void => setIsOpen(false);
  const { closeThenRun, runPendingAction } = useActionAfterHide(closeModal);

  function applyOperation(operation: ItemOperation): void {
    closeThenRun(async () => {
      if (!(await writeItems(operation))) return;
      dispatch(
        noticeShown({
          message: t(action.name === 'delete' ? 'bulk.deleted' : 'bulk.updated', { count }),
        }),
      );
      endSelection();
    });
  }

  return (
    <View style={styles.frame}>
      {percent !== null && <ProgressBar percent={percent} label={t('bulk.progress')} />}
      <View role="toolbar" aria-label={t('bulk.toolbar')} style={styles.toolbar}>
        {ACTIONS.map((candidate) => (
          <Touchable
            key={candidate.name}
            aria-label={t(candidate.title)}
            disabled={count === 0 || percent !== null}
            onPress={() => {
              setAction(candidate);
              setIsOpen(true);
            }}
            style={styles.action}
          >
            <candidate.icon
              size={sizes.icon}
              color={candidate.name === 'delete' ? colors.danger : colors.text}
            />
            <AppText variant="badge" color="textSecondary" numberOfLines={1}>
              {t(candidate.caption)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <AddToCollectionSheet
        isVisible={isOpen && action.name === 'collect'}
        itemIds={itemIds}
        onClose={closeModal}
        onAdded={endSelection}
      />
      <BottomSheet
        isVisible={isOpen && action.name !== 'collect' && action.name !== 'delete'}
        title={t(action.title)}
        onClose={closeModal}
        onHidden={runPendingAction}
      >
        {action.name === 'series' && <BulkSeriesForm onSubmit={applyOperation} />}
        {action.name === 'tags' && <BulkTagsForm itemIds={itemIds} onSubmit={applyOperation} />}
        {action.name === 'kind' &&
          ITEM_KINDS.map((kind) => (
            <ListRow
              key={kind}
              label={t(`kinds.${kind}`)}
              trailing={null}
              onPress={() =>
                applyOperation((context, { itemId }) =>
                  editItemValues(context, { itemId, values: { kind } }),
                )
              }
            />
          ))}
        {action.name === 'status' &&
          (['finished', 'unread'] as const).map((status) => (
            <ListRow
              key={status}
              label={t(`bulk.markAs.${status}`)}
              trailing={null}
              onPress={() =>
                applyOperation((context, { itemId }) => setReadStatus(context, { itemId, status }))
              }
            />
          ))}
      </BottomSheet>
      <PromptDialog
        isVisible={isOpen && action.name === 'delete'}
        title={t('bulk.deleteTitle', { count })}
        message={t('bulk.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={() => applyOperation(deleteItem)}
        onCancel={closeModal}
        onHidden={runPendingAction}
      />
    </View>
  );
}
