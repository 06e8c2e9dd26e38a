import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Routes } from '../constants/routes';
import { CoopScreen } from '../screens/coop/CoopScreen';
import { FlockScreen } from '../screens/flock/FlockScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<{ Flock: undefined; Coop: undefined }>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name={Routes.Flock} component={FlockScreen} />
      <Tab.Screen name={Routes.Coop} component={CoopScreen} />
    </Tab.Navigator>
  );
}
