import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';
import { RuntimeRestartContext } from '../../../shared/context/runtime-restart.context';
import { useServices } from '../../../shared/context/services.context';
import { useAppDispatch, useAppSelector } from '../../../shared/context/store.hooks';
import { signOut } from '../../../shared/services/account/account.thunks';
import { queueCancelled } from '../../../shared/services/import/import.actions';
import { selectIsQueueRunning } from '../../../shared/services/import/import.slice';
import { noticeShown } from '../../../shared/services/notices/notices.slice';
import { requestErasure } from '../../../shared/services/storage/erasure.service';

type ErasureStep = 'idle' | 'confirming' | 'signingOut' | 'stoppingJobs' | 'restarting';

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { adapters } = useServices();
  const dispatch = useAppDispatch();
  const restartRuntime = useContext(RuntimeRestartContext);
  const isQueueRunning = useAppSelector(selectIsQueueRunning);
  const [step, setStep] = useState<ErasureStep>('idle');

  useEffect(() => {
    if (step === 'stoppingJobs' && !isQueueRunning) setStep('restarting');
  }, [isQueueRunning, step]);

  async function startErasure(): Promise<void> {
    setStep('signingOut');
    try {
      dispatch(queueCancelled());
      await dispatch(signOut());
      await requestErasure(adapters);
      setStep('stoppingJobs');
    } catch (error) {
      adapters.crashReporter.reportError(error);
      dispatch(noticeShown({ message: t('common:saveFailed') }));
      setStep('idle');
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        label={t('erase.row')}
        isDestructive
        trailing={null}
        onPress={() => setStep('confirming')}
      />
      <PromptDialog
        isVisible={step !== 'idle' && step !== 'restarting'}
        title={t('erase.title')}
        message={t('erase.message')}
        confirmLabel={t('erase.confirm')}
        isDestructive
        isBusy={step !== 'idle' && step !== 'confirming'}
        onConfirm={() => void startErasure()}
        onCancel={() => step === 'confirming' && setStep('idle')}
        onHidden={() => step === 'restarting' && restartRuntime()}
      />
    </>
  );
}
