import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Button } from '../../components/button/button.component';
import { ToolbarButton } from '../../components/button/toolbar-button.component';
import type { LibraryPage } from '../../database/queries/library.queries';
import type { ItemSelection } from './item-selection.hooks';

/** A screen's header buttons in selection mode. */
export function SelectionButtons({
  selection,
  page,
}: {
  selection: ItemSelection;
  page: LibraryPage;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { selectedIds } = selection;
  const isAllSelected =
    selectedIds.size === page.itemCount && page.entries.every(({ id }) => selectedIds.has(id));
  return (
    <>
      <ToolbarButton
        icon={CheckCheck}
        label={t(isAllSelected ? 'selection.none' : 'selection.all')}
        color={isAllSelected ? 'accent' : 'text'}
        onPress={() =>
          isAllSelected ? selection.startSelection() : selection.selectAll(page.query)
        }
      />
      <Button variant="text" label={t('common:done')} onPress={selection.endSelection} />
    </>
  );
}
