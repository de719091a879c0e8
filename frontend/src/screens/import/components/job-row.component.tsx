import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useDatabaseWrite } from '../../../shared/context/database-write.hooks';
import { useAppSelector } from '../../../shared/context/store.hooks';
import { retryImportJobs } from '../../../shared/database/repositories/import-job.repository';
import {
  type ImportGroup,
  type ImportJob,
  RETRYABLE_ERROR_CODES,
} from '../../../shared/domain/import/import-job';
import { formatBytes } from '../../../shared/domain/text/format-bytes';
import { useListImportJobsQuery } from '../../../shared/services/import/import.api';
import { selectCopiedBytes } from '../../../shared/services/import/import.slice';
import { useAppTheme } from '../../../shared/theme/theme';
import { useImportStyles } from '../import.styles';

const PAGE_SIZE = 40;

const APPEARANCES = {
  queued: { icon: Clock, color: 'textSecondary' },
  copying: { icon: CircleArrowDown, color: 'accent' },
  analysing: { icon: ScanSearch, color: 'accent' },
  done: { icon: CircleCheck, color: 'success' },
  duplicate: { icon: Copy, color: 'textSecondary' },
  failed: { icon: CircleAlert, color: 'danger' },
  cancelled: { icon: Ban, color: 'textSecondary' },
} as const;

interface JobRowProps {
  group: ImportGroup | null;
  index: number;
  onShowItem: (itemId: string) => void;
}

function useJobDetail({ id, state, error, itemTitle, sizeBytes }: ImportJob): string | null {
  const { t } = useTranslation('importing');
  const copiedBytes = useAppSelector((rootState) => selectCopiedBytes(rootState, id));
  if (error) return t(`errors.${error}`);
  if (itemTitle !== null)
    return t(state === 'duplicate' ? 'queue.duplicateOf' : 'queue.addedAs', { title: itemTitle });
  const size = sizeBytes === null ? null : formatBytes(sizeBytes);
  if (state !== 'copying' || copiedBytes === undefined) return size;
  const copied = formatBytes(copiedBytes);
  return size === null ? copied : t('queue.copied', { copied, size });
}

function JobDescription({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useImportStyles();
  const { colors, sizes } = useAppTheme();
  const detail = useJobDetail(job);
  const state = job.error === 'cancelled' ? 'cancelled' : job.state;
  const { icon: Icon, color } = APPEARANCES[state];
  return (
    <>
      <Icon size={sizes.icon} color={colors[color]} />
      <View style={styles.jobText}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {job.fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={job.error ? undefined : 2}>
          <AppText variant="captionBold" color={color}>
            {t(`states.${state}`)}
          </AppText>
          {detail !== null && ` · ${detail}`}
        </AppText>
      </View>
    </>
  );
}

/** Each row reads its own page of the queue, so only the visible pages are in memory. */
export const JobRow = memo(function JobRow({
  group,
  index,
  onShowItem,
}: JobRowProps): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useImportStyles();
  const { colors, sizes } = useAppTheme();
  const writeDatabase = useDatabaseWrite();
  const { job } = useListImportJobsQuery(
    { group, offset: index - (index % PAGE_SIZE), limit: PAGE_SIZE },
    { selectFromResult: ({ currentData }) => ({ job: currentData?.[index % PAGE_SIZE] }) },
  );
  if (!job) return <View style={styles.jobRow} />;
  const { id: jobId, itemId, error, fileName } = job;
  if (itemId !== null) {
    return (
      <Touchable testID="import-job" style={styles.jobRow} onPress={() => onShowItem(itemId)}>
        <JobDescription job={job} />
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      </Touchable>
    );
  }
  return (
    <View testID="import-job" style={styles.jobRow}>
      <JobDescription job={job} />
      {error !== null && RETRYABLE_ERROR_CODES.includes(error) && (
        <ToolbarButton
          icon={RotateCw}
          label={t('queue.retryFile', { fileName })}
          color="accent"
          onPress={() => void writeDatabase((context) => retryImportJobs(context, { jobId }))}
        />
      )}
    </View>
  );
});
