import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { phone } from './src/device/phone';
import { phoneNetwork } from './src/device/phone-network';
import { noteFault } from './src/store/faults';

const serverUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof serverUrl !== 'string') throw new Error('Build the app with EXPO_PUBLIC_API_URL set.');
const network = phoneNetwork(serverUrl);

preventAutoHideAsync().catch(noteFault);
registerRootComponent(() => createElement(App, { device: phone, network }));
