import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/component/common/TabBar';
import { HomeScreen } from '@/component/home/HomeScreen';
import { NoticeListScreen } from '@/component/notices/NoticeListScreen';
import { SettingsScreen } from '@/component/settings/SettingsScreen';
import { useSignInPrompt } from '@/component/sign-in/useSignInPrompt';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  useSignInPrompt();
  return (
    <Tab.Navigator
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Notices" component={NoticeListScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
