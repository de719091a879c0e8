import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import { CollectionsScreen } from '../screens/collections/collections.screen';
import { LibraryScreen } from '../screens/library/library.screen';
import { RadarScreen } from '../screens/radar/radar.screen';
import { SettingsScreen } from '../screens/settings/settings.screen';
import { i18n } from '../shared/i18n/i18n';
import { SIZES, TYPOGRAPHY } from '../shared/theme/tokens';

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={SIZES.icon} color={color} /> };
}

export const TabNavigator = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarHideOnKeyboard: true,
    // With labels beside the icons, the bar is only 32 pt high on an iPhone in landscape.
    tabBarLabelPosition: 'below-icon',
    // The bar has a fixed height, which clips a scaled label.
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: theme.colors.text,
    tabBarLabelStyle: TYPOGRAPHY.badge,
    tabBarIconStyle: { height: SIZES.icon + 2 },
  }),
  screens: {
    Library: {
      screen: LibraryScreen,
      options: createTabOptions(i18n.t('tabs.library'), LibraryBig),
    },
    Collections: {
      screen: CollectionsScreen,
      options: createTabOptions(i18n.t('tabs.collections'), Layers),
    },
    Radar: { screen: RadarScreen, options: createTabOptions(i18n.t('tabs.radar'), Radar) },
    Settings: {
      screen: SettingsScreen,
      options: createTabOptions(i18n.t('tabs.settings'), Settings),
    },
  },
});
