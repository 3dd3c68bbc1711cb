import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const { CHROMIUM_PATH, PATH = '' } = process.env as Record<string, string | undefined>;

function findChromium(): string | undefined {
  const directories = PATH.split(path.delimiter);
  return directories.map((directory) => path.join(directory, 'chromium')).find((candidate) => existsSync(candidate));
}

/** Uses CHROMIUM_PATH, else `chromium` on the PATH, else the browser that Playwright installed. */
export const LAUNCH_OPTIONS: LaunchOptions = { executablePath: CHROMIUM_PATH ?? findChromium() };

export const PHONE_VIEWPORT = { width: 390, height: 844 };
