import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import {
  isDownloadable,
  listSupportedFiles,
  type SourceEntry,
} from '../../../shared/domain/sources/source-entry';
import { useAppTheme } from '../../../shared/theme/theme';
import type { EntrySelection } from '../entry-selection.hooks';
import { formatContents, listBylines } from '../entry-text';
import { ROW_COVER_WIDTH, useSourceBrowserStyles } from '../source-browser.styles';
import {
  type DownloadStateRequest,
  isDownloadActive,
  type SourceDownloads,
  useDownloadStates,
} from '../source-downloads.hooks';
import { DownloadStatus } from './download-status.component';
import { EntryThumbnail } from './entry-thumbnail.component';

export interface EntryRowProps {
  sourceId: string;
  entry: SourceEntry;
  stateRequest: DownloadStateRequest;
  selection: EntrySelection;
  onOpenEntry: (entry: SourceEntry) => void;
  onDownloadFile: SourceDownloads['downloadFile'];
}

export function EntryRow({
  sourceId,
  entry,
  stateRequest,
  selection,
  onOpenEntry,
  onDownloadFile,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceBrowserStyles();
  const { colors, sizes } = useAppTheme();
  const files = listSupportedFiles(entry);
  const statesByKey = useDownloadStates(stateRequest, files);
  const states = files.flatMap(({ originKey }) => statesByKey[originKey] ?? []);
  const state = states.find(isDownloadActive) ?? states.find(({ itemId }) => itemId) ?? states[0];
  const isSelected = selection.selectedEntries?.has(entry.id);
  const isSelecting = isSelected !== undefined;
  const offeredFile =
    isSelecting || isDownloadActive(state) || state?.itemId ? undefined : files[0];
  const detailLines = [listBylines(t, entry).join(' · '), formatContents(t, entry)];

  function renderAccessory(): ReactElement | null {
    if (isSelected) return <SquareCheck size={sizes.icon} color={colors.accent} />;
    if (isSelecting) return <Square size={sizes.icon} color={colors.textSecondary} />;
    if (entry.directoryUrl) return <ChevronRight size={sizes.icon} color={colors.textSecondary} />;
    if (isDownloadActive(state)) return <ActivityIndicator aria-hidden color={colors.accent} />;
    return state?.itemId ? <CircleCheck size={sizes.icon} color={colors.success} /> : null;
  }

  return (
    <View style={styles.row}>
      <Touchable
        testID="source-entry"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        disabled={isSelecting && !isDownloadable(entry)}
        style={styles.rowBody}
        onPress={() => (isSelecting ? selection.toggleEntry(entry) : onOpenEntry(entry))}
        onLongPress={() => selection.toggleEntry(entry)}
      >
        <EntryThumbnail sourceId={sourceId} entry={entry} width={ROW_COVER_WIDTH} />
        <View style={styles.rowText}>
          <AppText testID="entry-title" numberOfLines={2}>
            {entry.title}
          </AppText>
          {detailLines.filter(Boolean).map((text, index) => (
            <AppText key={index} variant="caption" color="textSecondary" numberOfLines={1}>
              {text}
            </AppText>
          ))}
          {state && <DownloadStatus state={state} />}
        </View>
        {!offeredFile && <View style={styles.rowAccessory}>{renderAccessory()}</View>}
      </Touchable>
      {offeredFile && (
        <ToolbarButton
          icon={Download}
          label={t('browser.download', { title: entry.title })}
          color="accent"
          onPress={() => onDownloadFile(entry, offeredFile)}
        />
      )}
    </View>
  );
}
