import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';
import rootPackage from '../../../package.json' with { type: 'json' };

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
// Shortens every start after the first.
const COMPILE_CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules/.cache/node');

/** Returns the arguments that the entry's npm script passes to Node, memory limits included. */
function getNodeArguments(entryName) {
  const script = Object.values(rootPackage.scripts).find((command) => command.endsWith(`apps/server/src/${entryName}`));
  return script.split(' ').slice(1);
}

/** Runs a production entry until the current test ends. It inherits no variable of the test process. */
export function startProcess(entryName, environment) {
  const child = spawn(process.execPath, getNodeArguments(entryName), {
    cwd: REPOSITORY_DIRECTORY,
    env: { NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closeEvent = once(child, 'close');
  const outputLines = [];
  createInterface({ input: child.stdout }).on('line', (line) => outputLines.push(line));
  const errorLines = [];
  createInterface({ input: child.stderr }).on('line', (line) => {
    errorLines.push(line);
    process.stderr.write(`${line}\n`);
  });

  function isRunning() {
    return child.exitCode === null && child.signalCode === null;
  }

  async function waitForExitCode() {
    const [exitCode] = await closeEvent;
    return exitCode;
  }

  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return waitForExitCode();
  }

  function waitForOutput(pattern) {
    return vi.waitUntil(
      () => {
        if (!isRunning()) throw new Error(`${entryName} exited before its output matched ${pattern}`);
        return pattern.exec(outputLines.join('\n'));
      },
      { timeout: 60_000 },
    );
  }

  onTestFinished(() => stopProcess('SIGKILL'));
  return { pid: child.pid, outputLines, errorLines, isRunning, waitForOutput, waitForExitCode, stopProcess };
}
