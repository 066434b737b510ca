import { afterAll, afterEach, beforeEach } from 'vitest';
import { createTestServer } from './test-server.ts';

/** Gives each test of the calling file a started server with empty tables and new fakes. */
export async function setUpTestServer(options?) {
  const server = await createTestServer(options);
  beforeEach(async ({ onTestFailed }) => {
    await server.start();
    onTestFailed(() => server.errorReporter.reports.forEach((report) => console.error(report.error)));
  });
  afterEach(() => server.stop());
  afterAll(() => server.destroy());
  return server;
}
