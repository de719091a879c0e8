import CheckCheck from 'lucide-react-native/icons/check-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Button } from '../../../shared/components/button/button.component';
import { isDownloadable, type SourceEntry } from '../../../shared/domain/sources/source-entry';
import type { EntrySelection } from '../entry-selection.hooks';
import { useSourceBrowserStyles } from '../source-browser.styles';

interface ListingToolbarProps {
  entries: SourceEntry[];
  hasNextPage: boolean;
  selection: EntrySelection;
  onDownloadAll: () => void;
}

export function ListingToolbar({
  entries,
  hasNextPage,
  selection: { selectedEntries, selectEntries },
  onDownloadAll,
}: ListingToolbarProps): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceBrowserStyles();
  const isAllSelected = entries.every(
    (entry) => selectedEntries?.has(entry.id) || !isDownloadable(entry),
  );
  return (
    <View style={styles.toolbar}>
      <AppText variant="detail" color="textSecondary">
        {t(hasNextPage ? 'browser.partialEntryCount' : 'browser.entryCount', {
          count: entries.length,
        })}
      </AppText>
      {selectedEntries ? (
        <Button
          variant="text"
          icon={CheckCheck}
          label={t(isAllSelected ? 'browser.selectNone' : 'browser.selectAll')}
          onPress={() =>
            selectEntries(isAllSelected ? [] : [...selectedEntries.values(), ...entries])
          }
        />
      ) : (
        <Button
          variant="text"
          icon={FolderDown}
          label={t('browser.downloadAll')}
          onPress={() => onDownloadAll()}
        />
      )}
    </View>
  );
}
