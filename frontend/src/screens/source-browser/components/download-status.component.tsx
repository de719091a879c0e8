import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ProgressBar } from '../../../shared/components/progress-bar/progress-bar.component';
import { useAppSelector } from '../../../shared/context/store.hooks';
import type { DownloadState } from '../../../shared/database/queries/source.queries';
import { formatBytes } from '../../../shared/domain/text/format-bytes';
import { selectCopiedBytes } from '../../../shared/services/import/import.slice';
import { isDownloadActive } from '../source-downloads.hooks';

/** The progress of a download, its failure, or the "In library" mark. */
export function DownloadStatus({ state }: { state: DownloadState }): ReactElement | null {
  const { t } = useTranslation(['sources', 'importing']);
  const { itemId, jobId, jobState, jobError, sizeBytes } = state;
  const copiedBytes = useAppSelector((rootState) => selectCopiedBytes(rootState, jobId ?? ''));

  function getProgressText(): string {
    if (jobError) return t(`importing:errors.${jobError}`);
    if (jobState === 'queued') return t('importing:states.queued');
    if (jobState === 'analysing') return t('browser.adding');
    return copiedBytes === undefined
      ? t('browser.downloading')
      : t('browser.downloaded', { size: formatBytes(copiedBytes) });
  }

  if (isDownloadActive(state)) {
    return (
      <>
        <AppText variant="captionBold" color="accent">
          {getProgressText()}
        </AppText>
        {copiedBytes !== undefined && sizeBytes !== null && (
          <ProgressBar percent={Math.min(100, (100 * copiedBytes) / sizeBytes)} />
        )}
      </>
    );
  }
  if (itemId) {
    return (
      <AppText variant="captionBold" color="success">
        {t('browser.inLibrary')}
      </AppText>
    );
  }
  if (!jobError || jobError === 'cancelled') return null;
  return (
    <AppText variant="caption" color="danger">
      {t(`importing:errors.${jobError}`)}
    </AppText>
  );
}
