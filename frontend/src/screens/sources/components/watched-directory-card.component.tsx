import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { useConfirmation } from '../../../shared/components/modal/confirmation.hooks';
import { PromptDialog } from '../../../shared/components/modal/prompt-dialog.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useServices } from '../../../shared/context/services.context';
import { useAppDispatch } from '../../../shared/context/store.hooks';
import { removeWatchedDirectory } from '../../../shared/database/repositories/watched-directory.repository';
import type { WatchedDirectory } from '../../../shared/domain/import/watched-directory';
import { pickerRequested } from '../../../shared/services/import/import.actions';
import { SourceCard } from './source-card.component';

const STATUS_COLORS = { ok: 'success', unavailable: 'accent', accessDenied: 'danger' } as const;

export function WatchedDirectoryCard({ directory }: { directory: WatchedDirectory }): ReactElement {
  const { t } = useTranslation('importing');
  const dispatch = useAppDispatch();
  const writeDatabase = useDatabaseWrite();
  const now = useServices().adapters.clock.getTime();
  const { id: directoryId, name, origin, status, fileCount, lastScannedAt } = directory;
  const { requestConfirmation, dialogProps } = useConfirmation(
    () => void writeDatabase((context) => removeWatchedDirectory(context, { directoryId })),
  );
  const time =
    now - lastScannedAt < millisecondsInMinute
      ? t('watched.justNow')
      : formatDistanceStrict(lastScannedAt, now, { addSuffix: true });
  const canPickAgain = status === 'accessDenied' && origin.type === 'document';

  return (
    <SourceCard
      name={name}
      statusText={t(`watched.${status}`, { files: t('fileCount', { count: fileCount }), time })}
      statusColor={STATUS_COLORS[status]}
      onPress={canPickAgain ? () => dispatch(pickerRequested('directory')) : undefined}
    >
      <ToolbarButton
        icon={X}
        label={t('watched.remove', { name })}
        color="textSecondary"
        onPress={requestConfirmation}
      />
      <PromptDialog
        {...dialogProps}
        title={t('watched.removeTitle')}
        message={t('watched.removeMessage', { name })}
        confirmLabel={t('watched.removeConfirm')}
        isDestructive
      />
    </SourceCard>
  );
}
