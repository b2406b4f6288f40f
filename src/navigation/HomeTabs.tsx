import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useUnreadCount} from '../hooks/threads';
import {BookingsScreen} from '../screens/bookings/BookingsScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {ChatListScreen} from '../screens/chat/ChatListScreen';
import {RecordsScreen} from '../screens/records/RecordsScreen';
import {SelfCareScreen} from '../screens/selfCare/SelfCareScreen';
import {MyPageScreen} from '../screens/myPage/MyPageScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function HomeTabs() {
  const unreadCount = useUnreadCount();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Bookings" component={BookingsScreen} />
      <Tabs.Screen
        name="Chat"
        component={ChatListScreen}
        options={{tabBarBadge: unreadCount}}
      />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="SelfCare" component={SelfCareScreen} />
      <Tabs.Screen name="MyPage" component={MyPageScreen} />
    </Tabs.Navigator>
  );
}
