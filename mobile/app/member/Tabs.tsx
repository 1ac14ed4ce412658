import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInbox } from '../../api/friends';
import { useOpenReportCount } from '../../api/moderation';
import { AdBanner } from '../../components/billing/AdBanner';
import { RecentCallsButton } from '../../components/match/RecentCallsButton';
import { guardScreen, Icon } from '../../components/ui';
import { space, typeScale } from '../../constants';
import type { TabRoutes } from '../../constants/routes';
import { usePalette } from '../../hooks/usePalette';
import { haptics } from '../../platform/haptics';
import { BoardTab, ComposeButton } from './board/BoardTab';
import { FriendsTab } from './friends/FriendsTab';
import { MatchTab } from './MatchTab';
import { ProfileTab } from './ProfileTab';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons = {
  Match: 'call',
  Board: 'reader',
  Friends: 'people',
  Profile: 'person-circle',
} as const;

function TabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <AdBanner />
      <BottomTabBar {...props} />
    </>
  );
}

export function Tabs(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const inbox = useInbox().data;
  const waiting = inbox && inbox.requests + inbox.unreadChats;
  const openReports = useOpenReportCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guardScreen}
      screenListeners={{ tabPress: haptics.tick }}
      screenOptions={({ route }) => ({
        title: route.name,
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerTitleStyle: typeScale.title,
        headerRightContainerStyle: { paddingRight: space.sm },
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typeScale.caption, fontWeight: '600' },
        tabBarStyle: { height: 56 + insets.bottom },
        tabBarBadgeStyle: { backgroundColor: palette.danger, color: palette.onDanger },
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? icons[route.name] : `${icons[route.name]}-outline`}
            size={24}
            color={color}
          />
        ),
      })}
    >
      <Tab.Screen
        name="Match"
        component={MatchTab}
        options={{ headerRight: () => <RecentCallsButton /> }}
      />

      <Tab.Screen
        name="Board"
        component={BoardTab}
        options={({ route }) => ({
          headerRight: () => <ComposeButton kind={route.params?.kind} />,
        })}
      />
      <Tab.Screen
        name="Friends"
        component={FriendsTab}
        options={{ tabBarBadge: waiting || undefined }}
      />

      <Tab.Screen
        name="Profile"
        component={ProfileTab}
        options={{ headerShown: false, tabBarBadge: openReports || undefined }}
      />
    </Tab.Navigator>
  );
}
