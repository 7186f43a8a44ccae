import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CommunityScreen } from '@/components/community/CommunityScreen';
import { HomeScreen } from '@/components/home/HomeScreen';
import { ListenScreen } from '@/components/listen/ListenScreen';
import { MiniPlayer } from '@/components/listen/MiniPlayer';
import { MeScreen } from '@/components/me/MeScreen';
import { Icon } from '@/components/ui/Icon';
import { WordsScreen } from '@/components/words/WordsScreen';
import { useUnreadInboxCount } from '@/data/inbox';
import { useTheme } from '@/theme/theme';
import { CONTENT_WIDTHS, FONTS, TEXT_VARIANTS } from '@/theme/tokens';

import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = {
  Home: 'home',
  Listen: 'headset',
  Words: 'book',
  Community: 'people',
  Me: 'person',
} as const;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadInboxCount();
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_VARIANTS.micro,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { fontFamily: FONTS.semibold, fontSize: 11, color: colors.onPrimary },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: Math.max(0, (width - CONTENT_WIDTHS.narrow) / 2),
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            color={focused ? 'primary' : 'muted'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Listen" component={ListenScreen} />
      <Tab.Screen name="Words" component={WordsScreen} />
      <Tab.Screen
        name="Community"
        component={CommunityScreen}
        options={{ tabBarBadge: unreadCount > 0 ? unreadCount : undefined }}
      />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
