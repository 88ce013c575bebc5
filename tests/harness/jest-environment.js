import 'tsx/esm';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import axios from 'axios';
import sharp from 'sharp';

/** Jest's sandbox has no network, so the server and Node's own HTTP parts are handed in from here. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startWorld } = await import('./start-world.ts');
    const { startReleasedWorld } = await import('./released-world.ts');
    this.global.outside = {
      startWorld,
      startReleasedWorld,
      httpAdapter: axios.getAdapter('http'),
      FormData,
      fetch,
      sharp,
    };
  }

  async teardown() {
    const { closeWorkerDatabase } = await import('./databases.ts');
    await closeWorkerDatabase();
    await super.teardown();
  }
}
