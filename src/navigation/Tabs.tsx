import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ImportPreview } from '../components/ImportPreview';
import type {
  SettingsStackParams,
  StatsStackParams,
  TabParams,
  TeamsStackParams,
} from '../routes';
import { Info } from '../screens/Info';
import { MatchList } from '../screens/MatchList';
import { PlayerPage } from '../screens/PlayerPage';
import { RecentlyDeleted } from '../screens/RecentlyDeleted';
import { Settings } from '../screens/Settings';
import { Stats } from '../screens/Stats';
import { TeamDetail } from '../screens/TeamDetail';
import { TeamList } from '../screens/TeamList';
import { TabBar } from './TabBar';

const NO_HEADER = { headerShown: false };

const Tab = createBottomTabNavigator<TabParams>();
const TeamPages = createNativeStackNavigator<TeamsStackParams>();
const StatsPages = createNativeStackNavigator<StatsStackParams>();
const SettingsPages = createNativeStackNavigator<SettingsStackParams>();

const TeamsStack = () => (
  <TeamPages.Navigator screenOptions={NO_HEADER}>
    <TeamPages.Screen name="TeamList" getComponent={() => TeamList} />
    <TeamPages.Screen name="TeamDetail" getComponent={() => TeamDetail} />
    <TeamPages.Screen name="Player" getComponent={() => PlayerPage} />
  </TeamPages.Navigator>
);

const StatsStack = () => (
  <StatsPages.Navigator screenOptions={NO_HEADER}>
    <StatsPages.Screen name="StatsHome" getComponent={() => Stats} />
    <StatsPages.Screen name="Player" getComponent={() => PlayerPage} />
  </StatsPages.Navigator>
);

const SettingsStack = () => (
  <SettingsPages.Navigator screenOptions={NO_HEADER}>
    <SettingsPages.Screen name="SettingsHome" getComponent={() => Settings} />
    <SettingsPages.Screen name="Info" getComponent={() => Info} />
    <SettingsPages.Screen
      name="RecentlyDeleted"
      getComponent={() => RecentlyDeleted}
    />
  </SettingsPages.Navigator>
);

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => (
  <>
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
      <Tab.Screen name="Teams" component={TeamsStack} />
      <Tab.Screen name="Matches" getComponent={() => MatchList} />
      <Tab.Screen name="Stats" component={StatsStack} />
      <Tab.Screen name="Settings" component={SettingsStack} />
    </Tab.Navigator>
    <ImportPreview />
  </>
);
