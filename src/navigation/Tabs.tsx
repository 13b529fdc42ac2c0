import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabs } from '../components/navigation/FloatingTabs';
import { AffordScreen } from '../screens/afford/AffordScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { useWaitingShares } from '../screens/import/useWaitingShares';
import { LedgerScreen } from '../screens/ledger/LedgerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => <FloatingTabs {...props} />;

export function Tabs(): ReactElement {
  // The tabs exist only after onboarding, so a share waits until then.
  useWaitingShares();
  return (
    <Tab.Navigator tabBar={tabBar} detachInactiveScreens screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Ledger" component={LedgerScreen} />
      <Tab.Screen name="Afford" component={AffordScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
