import { startProcess } from './start-process.ts';

/** Runs the API's production entry on a free loopback port. */
export async function startApiProcess(environment) {
  const apiProcess = startProcess('main.ts', { PORT: '0', SHUTDOWN_DELAY_SECONDS: '0', ...environment });
  const [url] = await apiProcess.waitForOutput(/http:\/\/[\d.:]+/);
  return { ...apiProcess, url };
}
