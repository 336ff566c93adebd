/** `npm run dev`: Blender with the add-on and the demo scene, and the app. Ending either ends both. */
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { DEFAULT_PORT } from '@/constants/link';
import { getErrorMessage } from '@/utils/errors';

import { buildAddonZip } from '../../desktop/build/addon-zip';
import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../../desktop/build/paths';
import { StandInPlugin } from '../../test/stand-in/stand-in-plugin';
import { findBlender, spawnBlender, stopBlender } from './blender-command';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-command';

const LOOPBACK = '127.0.0.1';
const FIRST_APP_PORT = 8081;
const PORT_ATTEMPTS = 20;
const DEV_DIRECTORY = join(PROJECT_DIRECTORY, 'dev');

async function startPlugin(address: string, onPairingLink: (link: string) => void): Promise<void> {
  const executable = findBlender();
  if (executable === null) {
    if (address !== LOOPBACK) throw new Error('A phone needs a real Blender. Install it, or set BLENDER.');
    console.log(
      'Blender was not found, so a stand-in plug-in serves a still picture. Set BLENDER to use one.',
    );
    const plugin = await StandInPlugin.start(await findFreePort(DEFAULT_PORT));
    onPairingLink(plugin.pairingLink);
    return;
  }

  console.log(`Starting ${executable}`);
  const script = [
    '--python',
    join(DEV_DIRECTORY, 'blender/start_demo.py'),
    '--',
    buildAddonZip(),
    address,
    `${DEFAULT_PORT}`,
  ];
  const blender = spawnBlender(executable, join(CACHE_DIRECTORY, 'blender-profile'), [
    '--factory-startup',
    '--python-exit-code',
    '1',
    ...script,
  ]);
  process.on('exit', () => stopBlender(blender));
  blender.on('exit', (code) => process.exit(code ?? 1));
  createInterface(blender.stdout).on('line', (line) => {
    if (line.startsWith('dollyhand://')) onPairingLink(line);
    else console.log(`Blender: ${line}`);
  });
}

function startAppServer(port: number, isForPhone: boolean): void {
  const options = isForPhone ? ['--dev-client', '--lan', '--scheme', 'dollyhand'] : ['--web', '--localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', `${port}`, ...options], {
    cwd: DEV_DIRECTORY,
    // Bonjour lets the development build list this server by itself.
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_BONJOUR: isForPhone ? '1' : '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Piped, Expo does not clear the terminal over the pairing link.
  expo.stdout.pipe(process.stdout);
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => process.exit(code ?? 1));
}

function findFreePort(firstPort: number): Promise<number> {
  return getPort({ host: LOOPBACK, port: portNumbers(firstPort, firstPort + PORT_ATTEMPTS) });
}

async function runLauncher(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean', default: false } } }).values;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  const appPort = await findFreePort(FIRST_APP_PORT);
  await startPlugin(phone ? '' : LOOPBACK, (link) => {
    console.log(`\nPairing link (each works once): ${link}`);
    if (!phone)
      console.log(`Open it in a browser: ${link.replace('dollyhand://', `http://localhost:${appPort}/`)}\n`);
  });
  startAppServer(appPort, phone);
  if (phone)
    console.log(`On the phone, pick this server, or enter the pairing link's host with port ${appPort}.`);
}

runLauncher().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
