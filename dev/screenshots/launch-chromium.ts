import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(): Promise<Browser> {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return chromium.launch({ executablePath });
}
