import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

/** Runs the production entry on a free loopback port, with exactly the variables of `environment`. */
export async function startApiProcess(environment) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, '../src/main.ts')], {
    env: { PORT: '0', SHUTDOWN_DELAY_SECONDS: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [firstLine] = await once(createInterface({ input: child.stdout }), 'line');

  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  return { url: /http:\/\/[\d.:]+/.exec(firstLine)[0], stopProcess };
}
