import './preview.css';
import './controls/controls.css';
import { App } from '@townbell/mobile/App.tsx';
import { startSession } from '@townbell/mobile/start';
import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { Controls } from './controls/Controls.tsx';
import { openBrowserPhone } from './phone/browser-phone.ts';
import { browserNetwork } from './phone/network.ts';
import { showScreenToOthers } from './phone/other-screens.ts';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const serverUrl = query.get('server') ?? String(process.env.EXPO_PUBLIC_API_URL);
  const phone = await openBrowserPhone(Number(query.get('phone')) || 1);
  const session = startSession(phone.device, browserNetwork(serverUrl, phone.state));
  showScreenToOthers();

  registerRootComponent(() =>
    createElement(
      Fragment,
      null,
      createElement(App, { session }),
      createElement(Controls, { phone, session }),
    ),
  );
}

startPreview().catch(reportError);
