import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { ProgressBar } from '../../../shared/components/progress-bar/progress-bar.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import {
  clearFinishedJobs,
  retryImportJobs,
} from '../../../shared/database/repositories/import-job.repository';
import { queueCancelled } from '../../../shared/services/import/import.actions';
import { queuePaused, queueResumed } from '../../../shared/services/import/import.slice';
import type { ImportStatus } from '../../../shared/widgets/import-status/import-status.hooks';
import { useImportStyles } from '../import.styles';

export function QueueStatusCard({ status }: { status: ImportStatus }): ReactElement {
  const { t } = useTranslation(['importing', 'common']);
  const styles = useImportStyles();
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const { phase, summary, resultText } = status;
  const isPending = summary.counts.pending > 0;
  const isPaused = phase === 'paused' || phase === 'storageFull';
  const footnote = phase === 'storageFull' ? t('queue.storageFullMessage') : resultText;

  return (
    <View testID="import-status" style={styles.statusCard}>
      <View style={styles.statusRow}>
        <View aria-live={phase === 'running' ? 'off' : 'polite'} style={styles.statusText}>
          <AppText variant="heading" color={phase === 'storageFull' ? 'danger' : 'text'}>
            {status.headline}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {status.remainingText ?? resultText}
          </AppText>
        </View>
        {isPending ? (
          <>
            <ToolbarButton
              icon={isPaused ? Play : Pause}
              label={t(isPaused ? 'queue.resume' : 'queue.pause')}
              color="accent"
              onPress={() => dispatch(isPaused ? queueResumed() : queuePaused('user'))}
            />
            <Button
              variant="text"
              label={t('common:cancel')}
              aria-label={t('queue.cancel')}
              onPress={() => dispatch(queueCancelled())}
            />
          </>
        ) : (
          <Button
            variant="text"
            label={t('common:clear')}
            aria-label={t('queue.clear')}
            onPress={() => void writeDatabase(clearFinishedJobs)}
          />
        )}
      </View>
      {isPending && (
        <View style={styles.statusBody}>
          <ProgressBar percent={status.percent} label={t('queue.progress')} />
          {footnote !== '' && (
            <AppText variant="caption" color="textSecondary">
              {footnote}
            </AppText>
          )}
        </View>
      )}
      {!isPending && summary.retryableCount > 0 && (
        <View style={styles.statusBody}>
          <Button
            variant="secondary"
            icon={RotateCw}
            label={t('queue.retryAll', { count: summary.retryableCount })}
            onPress={() => void writeDatabase(retryImportJobs)}
          />
        </View>
      )}
    </View>
  );
}
