import { browserDevice, browserNetwork } from './browser.ts';
import './preview.css';
import { App } from '@townbell/mobile/App.tsx';
import { startSession } from '@townbell/mobile/start';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

const serverUrl =
  new URLSearchParams(location.search).get('server') ?? String(process.env.EXPO_PUBLIC_API_URL);
const session = startSession(browserDevice(), browserNetwork(serverUrl));

registerRootComponent(() => createElement(App, { session }));
