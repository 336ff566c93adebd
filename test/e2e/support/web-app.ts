import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { PROJECT_DIRECTORY } from '../../../desktop/build/paths';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../../dev/launcher/expo-command';

/** Builds the dev entry for the browser, and serves it until this process ends. Returns its URL. */
export async function serveWebApp(): Promise<string> {
  const devDirectory = join(PROJECT_DIRECTORY, 'dev');
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web'], {
    cwd: devDirectory,
    env: EXPO_ENVIRONMENT,
  });
  const server = createServer(sirv(join(devDirectory, 'dist'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.unref().address() as AddressInfo).port}/`;
}
