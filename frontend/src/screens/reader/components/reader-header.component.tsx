import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { ToolbarButton } from '../../../shared/components/button/toolbar-button.component';
import type { ReaderSession } from '../hooks/reader-session.hooks';
import { useReaderStyles } from '../reader.styles';

export function ReaderHeader({ session }: { session: ReaderSession }): ReactElement {
  const { t } = useTranslation(['reader', 'common']);
  const styles = useReaderStyles();
  const insets = useSafeAreaInsets();
  const { location } = session.position;
  const { isBookmarked, toggleBookmark } = session.bookmarks;
  const subtitle = location?.sectionLabel || session.item.authors.join(', ');
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.headerRow}>
        <ToolbarButton
          icon={ChevronLeft}
          label={t('common:back')}
          onPress={() => session.modeProps.onClose()}
        />
        <View style={styles.headerTitles}>
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {session.item.title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {session.openedDocument?.isSearchable && (
          <ToolbarButton
            icon={Search}
            label={t('search.title')}
            onPress={() => session.setActiveSheet('search')}
          />
        )}
        {location && (
          <ToolbarButton
            icon={Bookmark}
            label={t(isBookmarked ? 'removeBookmark' : 'addBookmark')}
            color={isBookmarked ? 'accent' : 'text'}
            isFilled={isBookmarked}
            onPress={() => toggleBookmark()}
          />
        )}
      </View>
    </View>
  );
}
