import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { AppNavigator } from '../navigation/root.navigator';
import { usePreferences } from '../shared/context/preferences.hooks';
import { generalPreferences } from '../shared/services/preferences/general.preferences';
import { APP_THEMES, AppThemeContext } from '../shared/theme/theme';
import { BackgroundEngine } from '../shared/widgets/engine-host/background-engine.component';
import { NoticeBar } from '../shared/widgets/notice-bar/notice-bar.component';
import { WebViewPrompt } from './web-view-prompt.component';

export function AppContent(): ReactElement {
  const themeChoice = usePreferences(generalPreferences).values.theme;
  const systemPalette = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = APP_THEMES[themeChoice === 'system' ? systemPalette : themeChoice];
  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <BackgroundEngine />
      <AppNavigator />
      <NoticeBar />
      <WebViewPrompt />
    </AppThemeContext>
  );
}
