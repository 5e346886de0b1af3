import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {TabName} from '../models/navigation';
import {GoalsScreen} from '../screens/goals/GoalsScreen';
import {OverviewScreen} from '../screens/overview/OverviewScreen';
import {RecordsScreen} from '../screens/records/RecordsScreen';
import {RunsScreen} from '../screens/runs/RunsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {guarded} from './guarded';
import {PillTabBar} from './PillTabBar';

const {Navigator, Screen} =
  createBottomTabNavigator<Record<TabName, undefined>>();
const tabBar = (props: BottomTabBarProps) => <PillTabBar {...props} />;

export function Tabs() {
  return (
    <Navigator
      tabBar={tabBar}
      screenLayout={guarded}
      screenOptions={{headerShown: false}}>
      <Screen name="Overview" component={OverviewScreen} />
      <Screen name="Runs" component={RunsScreen} />
      <Screen name="Records" component={RecordsScreen} />
      <Screen name="Goals" component={GoalsScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}
