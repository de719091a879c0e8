import { FlashList } from '@shopify/flash-list';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { ListRow } from '../../../shared/components/list-row/list-row.component';
import { IMPORT_GROUPS, type ImportGroup } from '../../../shared/domain/import/import-job';
import { useImportStatus } from '../../../shared/widgets/import-status/import-status.hooks';
import { useImportStyles } from '../import.styles';
import { JobRow } from './job-row.component';
import { QueueStatusCard } from './queue-status-card.component';

interface QueueListProps {
  onShowItem: (itemId: string) => void;
  /** Scrolls with the list, above the status. */
  children: ReactNode;
}

export function QueueList({ onShowItem, children }: QueueListProps): ReactElement | null {
  const { t } = useTranslation('importing');
  const styles = useImportStyles();
  const status = useImportStatus();
  const [filter, setFilter] = useState<ImportGroup | 'all'>('all');
  const groups = IMPORT_GROUPS.filter((candidate) => status?.summary.counts[candidate]);
  const group = groups.find((candidate) => candidate === filter) ?? null;
  const rowCount = (group ? status?.summary.counts[group] : status?.totalCount) ?? 0;
  const rowIndexes = useMemo(
    () => Array.from({ length: rowCount }, (_, index) => index),
    [rowCount],
  );
  if (!status) return null;
  const { counts } = status.summary;

  return (
    <View style={styles.fill}>
      <FlashList
        aria-label={t('queue.label')}
        data={rowIndexes}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ index }) => <JobRow group={group} index={index} onShowItem={onShowItem} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {children}
            <QueueStatusCard status={status} />
            <View>
              {groups.length > 1 && (
                <OptionChips
                  label={t('queue.filter')}
                  options={['all', ...groups] as const}
                  value={group ?? 'all'}
                  getOptionLabel={(option) =>
                    option === 'all' ? t('queue.all') : t(`groups.${option}`)
                  }
                  onChange={setFilter}
                />
              )}
              {group === null && counts.unsupported > 0 && (
                <ListRow
                  icon={FileX}
                  label={t('errors.unsupportedInDirectory')}
                  description={t('queue.skipped', { count: counts.unsupported })}
                  onPress={() => setFilter('unsupported')}
                />
              )}
            </View>
          </View>
        }
      />
    </View>
  );
}
