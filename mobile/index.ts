import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useEffect, type ReactNode } from 'react';
import { App } from './src/App';
import { secureLeftoverFiles } from './src/device/files';
import { logError } from './src/device/log';
import { phoneNetwork } from './src/device/phone-network';
import { phone } from './src/real-device';
import { startSession } from './src/start';

const serverUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof serverUrl !== 'string') throw new Error('Build the app with EXPO_PUBLIC_API_URL set.');
const session = startSession(phone, phoneNetwork(serverUrl));

function Root(): ReactNode {
  // In an effect, because on Android the image cache can be cleared only once there is a screen.
  useEffect(() => void secureLeftoverFiles().catch(logError), []);
  return createElement(App, { session });
}

preventAutoHideAsync().catch(logError);
registerRootComponent(Root);
