import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { ImportSheet } from '../screens/import/import.sheet';
import { ReaderScreen } from '../screens/reader/reader.screen';
import { AccountPrompts } from '../screens/sign-in/account-prompts.component';
import { ModalOverlayContext } from '../shared/components/modal/modal-overlay.context';
import { useAppTheme } from '../shared/theme/theme';
import { ModalNoticeBar } from '../shared/widgets/notice-bar/notice-bar.component';
import { accountRoutes } from './routes/account.routes';
import { libraryRoutes } from './routes/library.routes';
import { sourceRoutes } from './routes/source.routes';
import { toolRoutes } from './routes/tool.routes';
import { TabNavigator } from './tab.navigator';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      {children}
      <ImportSheet />
      <AccountPrompts />
    </>
  ),
  screens: {
    Tabs: TabNavigator,
    // The back gesture would compete with page swipes.
    Reader: {
      screen: ReaderScreen,
      options: {
        gestureEnabled: false,
        animation: 'fade',
        animationDuration: 150,
        autoHideHomeIndicator: true,
      },
    },
    ...libraryRoutes,
    ...sourceRoutes,
    ...toolRoutes,
    ...accountRoutes,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);
const MODAL_OVERLAY = <ModalNoticeBar />;

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useAppTheme();
  const navigationTheme = useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.screen,
        card: colors.card,
        text: colors.textSecondary,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
  return (
    <ModalOverlayContext value={MODAL_OVERLAY}>
      <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />
    </ModalOverlayContext>
  );
}
