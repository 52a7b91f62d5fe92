import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import type { ComponentType, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';
import { activePlanIdAtom } from '@/atoms/plan';
import { useRevokeRetries } from '@/hooks/shareLinks/useRevokeRetries';
import { useClockTicks } from '@/hooks/useClockTicks';
import type { StackParamList } from '@/lib/types/routes';

import { FIRST_RUN_ROUTES, PLAN_ROUTES } from './stackRoutes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const planId = useAtomValue(activePlanIdAtom);
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  useClockTicks();
  useRevokeRetries();

  const routes = planId === null ? FIRST_RUN_ROUTES : PLAN_ROUTES;

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        // Each screen measures its own safe area, because an iOS modal sits below the status bar.
        screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      >
        {/* A new `navigationKey` unmounts every screen, so none outlives its plan. */}
        <Stack.Group navigationKey={planId ?? 'first-run'}>
          {Object.entries(routes).map(([name, { component, isModal }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackParamList}
              component={component as ComponentType}
              options={isModal && { presentation: 'modal' }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
