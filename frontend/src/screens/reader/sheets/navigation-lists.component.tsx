import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnnotationCard } from '../../../shared/components/annotation-card/annotation-card.component';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import { ContentsEntryList } from '../../../shared/components/contents-entry-list/contents-entry-list.component';
import { StatusView } from '../../../shared/components/status-view/status-view.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { describePercent, getPageLabel } from '../reader.labels';
import type { ReaderSheetProps } from './sheet.types';
import { useSheetStyles } from './sheets.styles';

type ListProps = Pick<ReaderSheetProps, 'session' | 'openedDocument'>;

export function ContentsList({
  session,
  openedDocument: { contents, pages },
}: ListProps): ReactElement {
  const { t } = useTranslation('reader');
  if (contents.length === 0)
    return (
      <StatusView
        icon={List}
        title={t('navigation.noContentsTitle')}
        message={t('navigation.noContentsMessage')}
      />
    );
  return (
    <ContentsEntryList
      entries={contents}
      currentIndex={session.position.location?.contentsIndex}
      getPageLabel={(pageIndex) => getPageLabel(pageIndex, pages)}
      onPress={(locator) => session.goToFromSheet({ locator })}
    />
  );
}

export function BookmarkList({ session }: ListProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const { bookmarks, removeBookmark } = session.bookmarks;
  if (bookmarks.length === 0)
    return (
      <StatusView
        icon={Bookmark}
        title={t('navigation.noBookmarksTitle')}
        message={t('navigation.noBookmarksMessage')}
      />
    );
  return (
    <FlashList
      data={bookmarks}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      renderItem={({ item: bookmark }) => (
        <View style={styles.row}>
          <Touchable
            testID="bookmark-row"
            onPress={() => session.goToFromSheet({ locator: bookmark.locator })}
            style={styles.rowContent}
          >
            <AppText variant="heading" numberOfLines={1}>
              {[describePercent(bookmark.percent), bookmark.sectionLabel]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            {bookmark.quote !== '' && (
              <AppText variant="detail" color="textSecondary" numberOfLines={2}>
                {bookmark.quote}
              </AppText>
            )}
          </Touchable>
          <ToolbarButton
            icon={X}
            color="textSecondary"
            label={t('removeBookmark')}
            onPress={() => removeBookmark(bookmark)}
          />
        </View>
      )}
    />
  );
}

export function AnnotationList({ session }: ListProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const { annotations } = session.editing;
  if (annotations.length === 0)
    return (
      <StatusView
        icon={Highlighter}
        title={t('navigation.noAnnotationsTitle')}
        message={t('navigation.noAnnotationsMessage')}
      />
    );
  return (
    <FlashList
      data={annotations}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      renderItem={({ item: annotation }) => (
        <AnnotationCard
          annotation={annotation}
          onPress={() => session.goToFromSheet({ locator: annotation.locator })}
        />
      )}
    />
  );
}
