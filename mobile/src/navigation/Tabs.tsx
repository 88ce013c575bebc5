import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFieldKit } from '../api/field-kit';
import { useKeptInbox } from '../api/notices';
import { useNotificationTaps } from '../components/notices/use-open-notice';
import {
  CalendarDaysIcon,
  HouseIcon,
  ListChecksIcon,
  MenuIcon,
  TrophyIcon,
} from '../components/ui/icons';
import { Text } from '../components/ui/Text';
import { Touch } from '../components/ui/Touch';
import { useReminders } from '../reminders/use-reminders';
import type { TabRoutes } from '../routing/routes';
import { EventsScreen } from '../screens/events/EventsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LeaderboardScreen } from '../screens/leaderboard/LeaderboardScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { colors } from '../theme/theme';
import { withCrashBoundary } from './CrashBoundary';

const TABS = [
  { name: 'Home', icon: HouseIcon, component: HomeScreen },
  { name: 'Tasks', icon: ListChecksIcon, component: TasksScreen },
  { name: 'Events', icon: CalendarDaysIcon, component: EventsScreen },
  { name: 'Ranking', icon: TrophyIcon, component: LeaderboardScreen },
  { name: 'Menu', icon: MenuIcon, component: MenuScreen },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon: Icon }, index) => {
        const isCurrent = state.index === index;
        const color = isCurrent ? 'brand' : 'muted';
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={isCurrent}
            className="flex-1 items-center gap-0.5 pb-2"
            onPress={() => navigation.navigate(name)}
          >
            <View
              className={`mb-1 h-[3px] w-7 rounded-full ${isCurrent ? 'bg-accent' : 'bg-card'}`}
            />
            <Icon size={22} color={colors[color]} />
            <Text variant="tiny" color={color} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useFieldKit();
  useReminders();
  useKeptInbox();
  useNotificationTaps();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={withCrashBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
