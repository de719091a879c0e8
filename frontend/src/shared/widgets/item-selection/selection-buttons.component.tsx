import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Button } from '../../components/button/button.component';
import { ToolbarButton } from '../../components/button/toolbar-button.component';
import type { ItemListModel } from '../item-list/item-list.hooks';
import type { ItemSelection } from './item-selection.hooks';

/** A screen's header buttons in selection mode. */
export function SelectionButtons({
  selection,
  list,
}: {
  selection: ItemSelection;
  list: ItemListModel;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { selectedIds } = selection;
  const isAllSelected =
    selectedIds.size === list.page?.itemCount &&
    list.page.entries.every(({ id }) => selectedIds.has(id));
  return (
    <>
      <ToolbarButton
        icon={CheckCheck}
        label={t(isAllSelected ? 'selection.none' : 'selection.all')}
        color={isAllSelected ? 'accent' : 'text'}
        onPress={() =>
          isAllSelected ? selection.startSelection() : selection.selectAll(list.query)
        }
      />
      <Button variant="text" label={t('common:done')} onPress={selection.endSelection} />
    </>
  );
}
