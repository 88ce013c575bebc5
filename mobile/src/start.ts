import { runInBackground } from './background/run';
import type { Device, Network } from './device/device';
import { SessionManager } from './session/session-manager';

/**
 * Call it once, when the JavaScript loads, which may be with no screen. The app and the background
 * task share what it gives: two of them would race on the refresh token and on the outbox.
 */
export function startSession(device: Device, network: Network): SessionManager {
  const session = new SessionManager(device, network);
  device.scheduleInBackground((deadline) => runInBackground(session, deadline));
  return session;
}
