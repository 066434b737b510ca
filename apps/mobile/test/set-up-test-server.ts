import { cleanup } from '@testing-library/react-native';

/** Gives each test of the calling file the real server, with empty tables and new fakes. */
export function setUpTestServer() {
  const server = {};
  let testServer;

  beforeAll(async () => {
    testServer = await nodeRuntime.createTestServer();
  });
  beforeEach(async () => {
    // Responses of a real server arrive outside act(), as they do on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await testServer.start();
    Object.assign(server, testServer);
  });
  afterEach(async () => {
    await cleanup();
    await testServer.stop();
  });
  afterAll(() => testServer.destroy());
  return server;
}
