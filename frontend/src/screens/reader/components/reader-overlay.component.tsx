import { useIsFocused } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingView } from '../../../shared/components/status-view/status-view.component';
import type { PageColors } from '../../../shared/theme/palettes';
import { useAppTheme } from '../../../shared/theme/theme';
import type { ReaderSession } from '../hooks/reader-session.hooks';
import { useReaderStyles } from '../reader.styles';
import { ControlsHint } from './controls-hint.component';
import { ReaderFooter } from './reader-footer.component';
import { ReaderHeader } from './reader-header.component';
import { ReturnButton } from './return-button.component';
import { StatusLine } from './status-line.component';

const LOADING_INDICATOR_DELAY_MS = 400;

/** Appears only when opening is slow, so that a quick open does not flash the header. */
function OpeningIndicator({ session }: { session: ReaderSession }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), LOADING_INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const styles = useReaderStyles();
  if (!isVisible) return null;
  return (
    <View style={styles.overlay}>
      <ReaderHeader session={session} />
      <View style={styles.spacer}>
        <LoadingView />
      </View>
    </View>
  );
}

/** Everything that the shell draws over the page. Touches elsewhere reach the page. */
export function ReaderOverlay({
  session,
  pageColors,
}: {
  session: ReaderSession;
  pageColors: PageColors;
}): ReactElement {
  const styles = useReaderStyles();
  const { isDark, sizes, spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { areBarsVisible, openedDocument, position } = session;
  const { location, returnPoint } = position;
  if (!location || !openedDocument) return <OpeningIndicator session={session} />;
  const returnButton = returnPoint && (
    <ReturnButton
      returnPoint={returnPoint}
      pages={openedDocument.pages}
      onReturn={position.goToReturnPoint}
      onDismiss={position.dismissReturnPoint}
    />
  );

  return (
    <View style={styles.overlay}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {session.bookmarks.isBookmarked && (
        <View
          style={[
            styles.bookmarkRibbon,
            { top: insets.top - spacing.xs, right: insets.right + spacing.xs },
          ]}
        >
          <Bookmark size={sizes.icon} color={pageColors.link} fill={pageColors.link} />
        </View>
      )}
      {areBarsVisible && <ReaderHeader session={session} />}
      <View style={styles.spacer} />
      <ControlsHint areBarsVisible={areBarsVisible} />
      {areBarsVisible && returnButton && <View style={styles.pillRow}>{returnButton}</View>}
      {areBarsVisible ? (
        <ReaderFooter session={session} location={location} openedDocument={openedDocument} />
      ) : (
        <StatusLine
          location={location}
          pages={openedDocument.pages}
          pageColors={pageColors}
          accessory={returnButton}
          onPress={session.modeProps.onToggleBars}
        />
      )}
    </View>
  );
}
