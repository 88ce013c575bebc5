import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import type { Role } from '@townbell/contract/accounts';
import type { ComponentType, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../api/accounts';
import { AwakeWhileSending } from '../components/outbox/AwakeWhileSending';
import { isToolOfOthers } from '../screens/menu/menu';
import { UserSessionContext, useSessionManager } from '../session/context';
import { colors } from '../theme/theme';
import { withCrashBoundary } from './CrashBoundary';
import { GUEST_SCREENS, NEWCOMER_SCREENS, SIGNED_IN_SCREENS } from './screens';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } };

/** The navigator closes a screen whose key changes, so a tool does not stay open once its role is lost. */
const navigationKeyOf = (screen: string, role: Role | undefined): string =>
  role && isToolOfOthers(screen, role) ? 'withheld' : 'offered';

function ScreenStack({
  screens,
  role,
  initialState,
}: {
  screens: object;
  role?: Role;
  initialState?: InitialState;
}): ReactNode {
  return (
    <NavigationContainer theme={THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withCrashBoundary}>
        {Object.entries(screens).map(([name, component]: [string, ComponentType]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            navigationKey={navigationKeyOf(name, role)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInStack(): ReactNode {
  const interruptedForm = useStore(useSessionManager().state, (state) => state.interruptedForm);
  const { homeUnitId, role } = useMe();
  const screens = homeUnitId ? SIGNED_IN_SCREENS : NEWCOMER_SCREENS;
  return (
    <ScreenStack
      screens={screens}
      role={role}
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
