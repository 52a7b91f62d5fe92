import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useLaunchFileRecovery } from '@/hooks/files/useLaunchFileRecovery';
import type { TabParamList } from '@/lib/types/routes';
import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';

import { EXPENSE_TAB } from './routes/expenseRoutes';
import { VENDOR_TAB } from './routes/vendorRoutes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useLaunchFileRecovery();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Checklist" component={ChecklistScreen} />
      {EXPENSE_TAB && <Tab.Screen name="Expenses" component={EXPENSE_TAB} />}
      {VENDOR_TAB && <Tab.Screen name="Vendors" component={VENDOR_TAB} />}
      <Tab.Screen name="Documents" component={DocumentsScreen} />
    </Tab.Navigator>
  );
}
