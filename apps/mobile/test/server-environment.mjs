import { createTestServer } from '@fach/server/test/test-server';
import preset from 'jest-expo/jest-preset.js';

const { default: NativeEnvironment } = await import(preset.testEnvironment);

/** Runs outside Jest's sandbox, where the server loads as in production and `fetch` is not jest-expo's stub. */
export default class ServerEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeRuntime = { createTestServer, fetch, FormData, Blob };
  }
}
