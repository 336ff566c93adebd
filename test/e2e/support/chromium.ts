import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { CACHE_DIRECTORY } from '../../../desktop/build/paths';

/** What the browser's camera sees. */
export const CAMERA_IMAGE_PATH = join(CACHE_DIRECTORY, 'camera.mjpeg');

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES;
  return names.map((name) => which.sync(name, { nothrow: true }) ?? '').find(existsSync);
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_IMAGE_PATH}`,
    ],
  };
}
