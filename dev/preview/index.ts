import { browserDevice, browserNetwork } from './browser.ts';
import './preview.css';
import { App } from '@townbell/mobile/App.tsx';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

const serverUrl =
  new URLSearchParams(location.search).get('server') ?? String(process.env.EXPO_PUBLIC_API_URL);
const props = { device: browserDevice(), network: browserNetwork(serverUrl) };

registerRootComponent(() => createElement(App, props));
