import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/button/button.component';
import { BottomSheet } from '../../shared/components/modal/bottom-sheet.component';
import { ImportChoices } from './components/import-choices.component';
import { QueueList } from './components/queue-list.component';
import { SelectionStepView } from './components/selection-step.component';
import { useImportSheet } from './import.hooks';

export function ImportSheet(): ReactElement {
  const { t } = useTranslation('importing');
  const sheet = useImportSheet();
  const { selectionStep } = sheet;
  const hasQueue = sheet.hasJobs && selectionStep === null;
  return (
    <BottomSheet
      isVisible={sheet.isVisible}
      title={t('title')}
      isTall={hasQueue}
      footer={
        hasQueue ? <Button label={t('showLibrary')} onPress={sheet.showLibrary} /> : undefined
      }
      onClose={sheet.closeSheet}
      onHidden={sheet.handleHidden}
    >
      {selectionStep && <SelectionStepView step={selectionStep} />}
      {hasQueue && (
        <QueueList onShowItem={sheet.showItem}>
          <ImportChoices isCompact onShowSources={sheet.showSources} />
        </QueueList>
      )}
      {!selectionStep && !hasQueue && <ImportChoices onShowSources={sheet.showSources} />}
    </BottomSheet>
  );
}
