import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/button/button.component';
import { BottomSheet } from '../../shared/components/modal/bottom-sheet.component';
import { useAppDispatch, useAppSelector } from '../../shared/context/store.hooks';
import { pickerRequested } from '../../shared/services/import/import.actions';
import { importSheetClosed, selectIsSheetOpen } from '../../shared/services/import/import.slice';

export function ImportSheet(): ReactElement {
  const { t } = useTranslation('importing');
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectIsSheetOpen);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      onClose={() => dispatch(importSheetClosed())}
    >
      <Button label={t('chooseFiles')} onPress={() => dispatch(pickerRequested('files'))} />
    </BottomSheet>
  );
}
