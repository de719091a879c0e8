import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionChips } from '../../../shared/components/chip/option-chips.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { AnnotationList, BookmarkList, ContentsList } from './navigation-lists.component';
import type { ReaderSheetProps } from './sheet.types';
import { useSheetStyles } from './sheets.styles';

const LISTS = { contents: ContentsList, bookmarks: BookmarkList, annotations: AnnotationList };
type TabName = keyof typeof LISTS;

export function NavigationSheet({
  session,
  openedDocument,
  isVisible,
  onClose,
}: ReaderSheetProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const [tabName, setTabName] = useState<TabName>(
    openedDocument.contents.length > 0 ? 'contents' : 'bookmarks',
  );
  const hasText = openedDocument.isSearchable || session.editing.annotations.length > 0;
  const tabNames: TabName[] = hasText
    ? ['contents', 'bookmarks', 'annotations']
    : ['contents', 'bookmarks'];
  const List = LISTS[tabName];
  return (
    <BottomSheet title={t('navigation.title')} isTall isVisible={isVisible} onClose={onClose}>
      <View style={styles.controls}>
        <OptionChips
          label={t('navigation.title')}
          options={tabNames}
          value={tabName}
          getOptionLabel={(name) => t(`navigation.tabs.${name}`)}
          onChange={setTabName}
        />
      </View>
      <List session={session} openedDocument={openedDocument} />
    </BottomSheet>
  );
}
