import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type {
  SettingsStackParams,
  TabParams,
  TeamsStackParams,
} from '../routes';
import { screens } from './screens';
import { TabBar } from './TabBar';

const NO_HEADER = { headerShown: false };

const Tab = createBottomTabNavigator<TabParams>();
const Teams = createNativeStackNavigator<TeamsStackParams>();
const Settings = createNativeStackNavigator<SettingsStackParams>();

const TeamsStack = () => (
  <Teams.Navigator screenOptions={NO_HEADER}>
    <Teams.Screen name="TeamList" component={screens.TeamList} />
    <Teams.Screen name="TeamDetail" component={screens.TeamDetail} />
  </Teams.Navigator>
);

const SettingsStack = () => (
  <Settings.Navigator screenOptions={NO_HEADER}>
    <Settings.Screen name="SettingsHome" component={screens.Settings} />
    <Settings.Screen name="Info" component={screens.Info} />
  </Settings.Navigator>
);

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const Tabs = () => (
  <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
    <Tab.Screen name="Teams" component={TeamsStack} />
    <Tab.Screen name="Matches" component={screens.MatchList} />
    <Tab.Screen name="Stats" component={screens.Stats} />
    <Tab.Screen name="Settings" component={SettingsStack} />
  </Tab.Navigator>
);
