import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import type { Source } from '../../../shared/domain/sources/source';
import { listSupportedFiles, type SourceEntry } from '../../../shared/domain/sources/source-entry';
import { formatFile, formatUnsupportedFiles } from '../entry-text';
import { useSourceBrowserStyles } from '../source-browser.styles';
import {
  createStateRequest,
  isDownloadActive,
  type SourceDownloads,
  useDownloadStates,
} from '../source-downloads.hooks';
import { DownloadStatus } from './download-status.component';

export interface FormatButtonsProps {
  source: Source;
  entry: SourceEntry;
  onDownloadFile: SourceDownloads['downloadFile'];
  onOpenItem: (itemId: string) => void;
}

/** One button per readable format: it downloads the file, or opens it once it is in the library. */
export function FormatButtons({
  source,
  entry,
  onDownloadFile,
  onOpenItem,
}: FormatButtonsProps): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceBrowserStyles();
  const statesByKey = useDownloadStates(createStateRequest(source, [entry]));
  const files = listSupportedFiles(entry);
  const unsupportedText = formatUnsupportedFiles(t, entry);
  return (
    <>
      {files.map((file, index) => {
        const state = statesByKey[file.originKey];
        const itemId = state?.itemId;
        const hasVariants = files.some((other) => other !== file && other.format === file.format);
        return (
          <View key={index} style={styles.fileActions}>
            {hasVariants && file.variantLabel !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {file.variantLabel}
              </AppText>
            )}
            <Button
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={itemId ? BookOpen : Download}
              label={
                itemId
                  ? t('browser.openFormat', { label: file.formatLabel })
                  : t('browser.downloadFormat', { label: formatFile(file) })
              }
              isBusy={isDownloadActive(state)}
              onPress={() => (itemId ? onOpenItem(itemId) : onDownloadFile(entry, file))}
            />
            {state && <DownloadStatus state={state} />}
          </View>
        );
      })}
      {(unsupportedText !== '' || files.length === 0) && (
        <AppText variant="detail" color="textSecondary">
          {unsupportedText
            ? `${unsupportedText}. ${t('browser.supportedFormats')}`
            : t('browser.noFiles')}
        </AppText>
      )}
    </>
  );
}
