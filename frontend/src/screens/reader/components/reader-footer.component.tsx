import type { ReaderLocation } from '@endleaf/contracts/engine/reader';
import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Headphones from 'lucide-react-native/icons/headphones';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { isListenable } from '../../../shared/domain/speech/listenable';
import { useAppTheme } from '../../../shared/theme/theme';
import { useIsLandscape } from '../../../shared/theme/window-size.hooks';
import type { ReaderSession } from '../hooks/reader-session.hooks';
import type { OpenedDocument } from '../modes/reading-mode';
import { useReaderStyles } from '../reader.styles';
import { PositionScrubber } from './position-scrubber.component';

interface FooterActionProps {
  icon: LucideIcon;
  label: string;
  disabledReason?: string;
  onPress: () => void;
}

function FooterAction({
  icon: Icon,
  label,
  disabledReason,
  onPress,
}: FooterActionProps): ReactElement {
  const styles = useReaderStyles();
  const { colors, sizes } = useAppTheme();
  return (
    <View style={styles.actionColumn}>
      <Touchable
        disabled={disabledReason !== undefined}
        accessibilityHint={disabledReason}
        onPress={onPress}
        style={styles.action}
      >
        <Icon size={sizes.icon} color={colors.text} />
        <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      </Touchable>
      {disabledReason !== undefined && (
        <AppText variant="badge" color="textSecondary" style={styles.disabledReason}>
          {disabledReason}
        </AppText>
      )}
    </View>
  );
}

export function ReaderFooter({
  session,
  location,
  openedDocument,
}: {
  session: ReaderSession;
  location: ReaderLocation;
  openedDocument: OpenedDocument;
}): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useReaderStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const paneStyle = isLandscape && styles.footerPane;
  const { setActiveSheet } = session;
  const isText = isListenable(session.item);
  return (
    <View
      testID="reader-footer"
      style={[
        styles.footer,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.footerContent, isLandscape && styles.footerRow]}>
        <View style={paneStyle}>
          <PositionScrubber
            location={location}
            openedDocument={openedDocument}
            commands={session.commands}
          />
        </View>
        <View style={[styles.actions, paneStyle]}>
          <FooterAction
            icon={List}
            label={t('navigation.title')}
            onPress={() => setActiveSheet('navigation')}
          />
          {openedDocument.pages && (
            <FooterAction
              icon={LayoutGrid}
              label={t('pages.title')}
              onPress={() => setActiveSheet('pages')}
            />
          )}
          <FooterAction
            icon={isText ? ALargeSmall : SlidersHorizontal}
            label={t('appearance.title')}
            onPress={() => setActiveSheet('appearance')}
          />
          <FooterAction
            icon={Headphones}
            label={t('listen')}
            disabledReason={isText ? undefined : t('listenUnavailable')}
            onPress={() => void session.startListening()}
          />
        </View>
      </View>
    </View>
  );
}
