import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../context/store.hooks';
import { IMPORT_GROUPS, type ImportSummary } from '../../domain/import/import-job';
import { estimateRemainingMs, type ProgressSample } from '../../domain/import/time-estimate';
import { useGetImportSummaryQuery } from '../../services/import/import.api';
import { type PauseReason, selectPauseReason } from '../../services/import/import.slice';

const ESTIMATE_STEP_MS = 5000;

export type QueuePhase =
  'running' | 'paused' | 'storageFull' | 'waiting' | 'finished' | 'cancelled';

export interface ImportStatus {
  summary: ImportSummary;
  phase: QueuePhase;
  /** Every job except the unsupported files of a directory. */
  totalCount: number;
  percent: number;
  headline: string;
  /** The time or the number of files left. Null once the queue is empty. */
  remainingText: string | null;
  /** Such as "12 added · 1 duplicate". */
  resultText: string;
}

function getQueuePhase(
  { counts, waitingCount }: ImportSummary,
  pauseReason: PauseReason | null,
): QueuePhase {
  if (counts.pending === 0) return counts.cancelled > 0 ? 'cancelled' : 'finished';
  if (pauseReason) return pauseReason === 'user' ? 'paused' : 'storageFull';
  return waitingCount === counts.pending ? 'waiting' : 'running';
}

/** `sample` is null while the queue is not running. Measurement restarts when jobs are added. */
function useRemainingMs(sample: ProgressSample | null): number | null {
  const [range, setRange] = useState<{ first: ProgressSample; last: ProgressSample } | null>(null);
  if (sample?.time !== range?.last.time) {
    const isSameRun = range && sample && sample.pendingCount <= range.last.pendingCount;
    setRange(sample && { first: isSameRun ? range.first : sample, last: sample });
  }
  return range && estimateRemainingMs(range.first, range.last);
}

/** Returns null while the queue has no rows. */
export function useImportStatus(): ImportStatus | null {
  const { t } = useTranslation('importing');
  const { summary, time } = useGetImportSummaryQuery(undefined, {
    selectFromResult: ({ data, fulfilledTimeStamp = 0 }) => ({
      summary: data,
      time: fulfilledTimeStamp,
    }),
  });
  const pauseReason = useAppSelector(selectPauseReason);
  const phase = summary && getQueuePhase(summary, pauseReason);
  const remainingMs = useRemainingMs(
    summary && phase === 'running'
      ? { time, pendingCount: summary.counts.pending, pendingBytes: summary.pendingBytes }
      : null,
  );
  if (!summary || !phase) return null;
  const { counts } = summary;
  const rowCount = IMPORT_GROUPS.reduce((sum, group) => sum + counts[group], 0);
  if (rowCount === 0) return null;

  const totalCount = rowCount - counts.unsupported;
  const finishedCount = totalCount - counts.pending;
  const remainingText =
    remainingMs === null
      ? t('queue.remaining', { count: counts.pending })
      : t('queue.timeLeft', {
          duration: formatDistanceStrict(
            0,
            Math.ceil(remainingMs / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS,
          ),
        });
  return {
    summary,
    phase,
    totalCount,
    percent: (100 * finishedCount) / Math.max(1, totalCount),
    headline: t(`queue.${phase}`, { position: finishedCount + 1, total: totalCount }),
    remainingText: counts.pending > 0 ? remainingText : null,
    resultText: IMPORT_GROUPS.flatMap((group) =>
      group !== 'pending' && counts[group] > 0
        ? t(`counts.${group}`, { count: counts[group] })
        : [],
    ).join(' · '),
  };
}
