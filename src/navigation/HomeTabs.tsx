import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {BookingsScreen} from '../screens/bookings/BookingsScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Bookings" component={BookingsScreen} />
    </Tabs.Navigator>
  );
}
