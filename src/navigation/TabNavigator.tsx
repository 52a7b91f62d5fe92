import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useLaunchFileRecovery } from '@/hooks/files/useLaunchFileRecovery';
import type { TabParamList } from '@/lib/types/routes';
import { ChecklistScreen } from '@/screens/checklist/ChecklistScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';
import { ExpensesScreen } from '@/screens/expenses/ExpensesScreen';
import { VendorsScreen } from '@/screens/vendors/VendorsScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useLaunchFileRecovery();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Checklist" component={ChecklistScreen} />
      <Tab.Screen name="Expenses" component={ExpensesScreen} />
      <Tab.Screen name="Vendors" component={VendorsScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} />
    </Tab.Navigator>
  );
}
