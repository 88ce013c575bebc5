import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from './components/ui/Button';
import { EmptyState } from './components/ui/EmptyState';
import { CircleAlertIcon } from './components/ui/icons';
import { Toasts } from './components/ui/toast';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionManagerContext, useSessionManager } from './session/context';
import type { SessionManager } from './session/session-manager';

const FONTS = {
  BricolageGrotesque_700Bold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
};

function StartFailed(): ReactNode {
  const session = useSessionManager();
  return (
    <View className="flex-1 justify-center bg-canvas">
      <EmptyState
        icon={CircleAlertIcon}
        tone="bad"
        title="Townbell could not open its storage"
        hint="Nothing has been deleted. If this keeps happening, restart your phone."
      >
        <Button title="Try again" onPress={() => session.restore()} />
      </EmptyState>
    </View>
  );
}

export function App({ session }: { session: SessionManager }): ReactNode {
  const { device } = session;
  const phase = useStore(session.state, (state) => state.phase);
  // If the fonts fail to load, the system's will do.
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = phase !== 'starting' && (hasFonts || fontError !== null);

  useEffect(() => {
    void session.restore();
    return session.watch();
  }, [session]);

  useEffect(() => {
    if (isReady) device.hideSplash();
  }, [device, isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <SessionManagerContext value={session}>
        <StatusBar style="dark" />
        {phase === 'failed' ? <StartFailed /> : <RootNavigator />}
        <Toasts />
      </SessionManagerContext>
    </SafeAreaProvider>
  );
}
