import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../api/accounts';
import { AwakeWhileSending } from '../components/outbox/AwakeWhileSending';
import { UserSessionContext, useSessionManager } from '../session/context';
import { colors } from '../theme/theme';
import { withCrashBoundary } from './CrashBoundary';
import { GUEST_SCREENS, NEWCOMER_SCREENS, SIGNED_IN_SCREENS } from './screens';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } };

function ScreenStack({
  screens,
  initialState,
}: {
  screens: object;
  initialState?: InitialState;
}): ReactNode {
  return (
    <NavigationContainer theme={THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withCrashBoundary}>
        {Object.entries(screens).map(([name, component]: [string, ComponentType]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInStack(): ReactNode {
  const interruptedForm = useStore(useSessionManager().state, (state) => state.interruptedForm);
  const screens = useMe().homeUnitId ? SIGNED_IN_SCREENS : NEWCOMER_SCREENS;
  return (
    <ScreenStack
      screens={screens}
      initialState={interruptedForm && { routes: [{ name: 'Tabs' }, interruptedForm] }}
    />
  );
}

export function RootNavigator(): ReactNode {
  const userSession = useStore(useSessionManager().state, (state) => state.userSession);
  if (!userSession) return <ScreenStack screens={GUEST_SCREENS} />;
  return (
    <UserSessionContext value={userSession}>
      <QueryClientProvider client={userSession.queryClient}>
        <SignedInStack />
        <AwakeWhileSending />
      </QueryClientProvider>
    </UserSessionContext>
  );
}
