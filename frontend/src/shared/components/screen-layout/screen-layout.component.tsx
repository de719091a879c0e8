import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_FONT_SCALE_LIMIT, SPACING } from '../../theme/tokens';
import { AppText } from '../app-text/app-text.component';
import { ToolbarButton } from '../button/toolbar-button.component';
import { useScreenLayoutStyles } from './screen-layout.styles';

export interface ScreenLayoutProps {
  title: string;
  /** Present on pushed screens. Without it, the screen is a tab and has a large title. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Wraps `children` in an inset scroll view. Screens that render a list omit it. */
  isScrollable?: boolean;
  scrollViewProps?: ComponentPropsWithRef<typeof ScrollView>;
  /** For content that lays itself out in columns. Other screens are one centred column. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A screen's header, safe-area insets and keyboard avoidance. */
export function ScreenLayout({
  title,
  onBack,
  actions,
  isScrollable = false,
  scrollViewProps,
  isFullWidth = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useScreenLayoutStyles();
  const insets = useSafeAreaInsets();
  const widthStyle = !isFullWidth && styles.column;
  // On a tab, the tab bar covers the bottom inset.
  const bottomInset = onBack ? insets.bottom : 0;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isScrollable ? 0 : bottomInset,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      <View style={[styles.header, widthStyle]}>
        {onBack && <ToolbarButton icon={ChevronLeft} label={t('back')} onPress={() => onBack()} />}
        <AppText
          role={title === '' ? undefined : 'heading'}
          variant={onBack ? 'title' : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
          style={onBack ? styles.title : styles.tabTitle}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        // On iOS, only the scroll view's own avoidance scrolls the focused field into view.
        enabled={!(isScrollable && Platform.OS === 'ios')}
        style={[styles.body, !isScrollable && widthStyle]}
      >
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={[
              styles.scrollContent,
              widthStyle,
              { paddingBottom: bottomInset + SPACING.xl },
            ]}
            keyboardShouldPersistTaps="handled"
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
