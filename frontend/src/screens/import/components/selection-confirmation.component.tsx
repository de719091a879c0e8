import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { SwitchRow } from '../../../shared/components/list-row/switch-row.component';
import { formatBytes } from '../../../shared/domain/text/format-bytes';
import type { DirectoryOptions } from '../../../shared/services/import/import.actions';
import type { SelectionSummary } from '../../../shared/services/import/import.slice';
import { useAppTheme } from '../../../shared/theme/theme';
import { useImportStyles } from '../import.styles';

interface SelectionConfirmationProps {
  summary: SelectionSummary;
  onConfirm: (options: DirectoryOptions) => void;
}

function StatisticTile({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useImportStyles();
  return (
    <View accessible style={[styles.tile, styles.statistic]}>
      <AppText variant="caption" color="textSecondary" style={styles.centeredText}>
        {label}
      </AppText>
      <AppText variant="heading" style={styles.centeredText}>
        {value}
      </AppText>
    </View>
  );
}

export function SelectionConfirmation({
  summary,
  onConfirm,
}: SelectionConfirmationProps): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useImportStyles();
  const { colors, sizes } = useAppTheme();
  const { directoryNames, fileCount, unsupportedCount, unknownSizeCount, sampleTags } = summary;
  const hasDirectory = directoryNames.length > 0;
  const [hasDirectoryTags, setHasDirectoryTags] = useState(false);
  const [isWatched, setIsWatched] = useState(summary.isWatchable);
  const Icon = hasDirectory ? FolderOpen : Files;
  const size = formatBytes(summary.sizeBytes);
  const partialSize =
    unknownSizeCount === fileCount
      ? t('selection.sizeUnknown')
      : t('selection.sizeAtLeast', { size });
  const notes = [
    ...(fileCount === 0 ? [t('selection.noFiles')] : []),
    ...(unsupportedCount > 0 ? [t('selection.unsupported', { count: unsupportedCount })] : []),
  ];

  return (
    <>
      <View style={styles.titleRow}>
        <Icon size={sizes.icon} color={colors.accent} />
        <AppText variant="heading" numberOfLines={2} style={styles.fill}>
          {hasDirectory ? directoryNames.join(', ') : t('selection.selectedFiles')}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <StatisticTile label={t('selection.files')} value={t('fileCount', { count: fileCount })} />
        <StatisticTile
          label={t('selection.size')}
          value={unknownSizeCount > 0 ? partialSize : size}
        />
        <StatisticTile label={t('selection.freeSpace')} value={formatBytes(summary.freeBytes)} />
      </View>
      {!summary.hasSpace && (
        <AppText role="alert" variant="detail" color="danger">
          {t('selection.noSpace')}
        </AppText>
      )}
      {notes.length > 0 && (
        <AppText variant="detail" color="textSecondary">
          {notes.join(' ')}
        </AppText>
      )}
      {summary.isWatchable && (
        <View>
          {sampleTags.length > 0 && (
            <SwitchRow
              label={t('selection.directoryTags')}
              description={t('selection.directoryTagsDescription', { tags: sampleTags.join(', ') })}
              value={hasDirectoryTags}
              onValueChange={setHasDirectoryTags}
            />
          )}
          <SwitchRow
            label={t('selection.watch')}
            description={t('selection.watchDescription')}
            value={isWatched}
            onValueChange={setIsWatched}
          />
        </View>
      )}
      <Button
        label={
          fileCount > 0 || !summary.isWatchable
            ? t('selection.confirm', { count: fileCount })
            : t('selection.confirmWatch')
        }
        disabled={fileCount === 0 && !isWatched}
        onPress={() => onConfirm({ hasDirectoryTags, isWatched })}
      />
    </>
  );
}
