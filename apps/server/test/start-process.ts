import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';

// Shortens every start after the first.
const COMPILE_CACHE_DIRECTORY = path.join(import.meta.dirname, '../../../node_modules/.cache/node');

/** Runs a production entry until the current test ends. It inherits no variable of the test process. */
export function startProcess(entryName, environment) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, '../src', entryName)], {
    env: { NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closeEvent = once(child, 'close');
  const outputLines = [];
  createInterface({ input: child.stdout }).on('line', (line) => outputLines.push(line));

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
  return { pid: child.pid, outputLines, isRunning, waitForOutput, waitForExitCode, stopProcess };
}
