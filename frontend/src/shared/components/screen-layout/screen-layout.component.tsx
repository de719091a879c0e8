import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  children: ReactNode;
}

/** A screen's header, safe-area insets and keyboard avoidance. */
export function ScreenLayout({
  title,
  onBack,
  actions,
  isScrollable = false,
  children,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useScreenLayoutStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar covers the bottom inset.
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: onBack ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, insetStyle]}>
      <View style={styles.header}>
        {onBack && <ToolbarButton icon={ChevronLeft} label={t('back')} onPress={() => onBack()} />}
        <AppText
          role={title === '' ? undefined : 'heading'}
          variant={onBack ? 'title' : 'display'}
          numberOfLines={1}
          style={onBack ? styles.title : styles.tabTitle}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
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
