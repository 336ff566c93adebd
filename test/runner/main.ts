/** `npm test [-- suite [arguments of its runner]]`. Under CI, a suite that cannot run is a failure. */
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import which from 'which';

import { getErrorMessage } from '@/utils/errors';

import { buildAddonZip } from '../../desktop/build/addon-zip';
import { findPython } from '../../desktop/build/python';
import { findBlender } from '../../dev/launcher/blender-command';
import { findChromium } from '../e2e/support/chromium';
import { preparePythonEnvironment, runPython } from './python-environment';

const MAX_BLENDER_COUNT = 4;
const BLENDER_PREREQUISITES = {
  Python: findPython(),
  Blender: findBlender(),
  Xvfb: process.platform !== 'linux' || which.sync('Xvfb', { nothrow: true }),
};

const SUITES = {
  app: {
    prerequisites: {},
    run: (options: string[]) => runNodeScript('jest/bin/jest', options),
  },
  plugin: {
    prerequisites: BLENDER_PREREQUISITES,
    run(options: string[]) {
      preparePythonEnvironment();
      buildAddonZip();
      // With a Blender on every core, more software-rendering threads only get in each other's way.
      runPython(
        ['-m', 'pytest', '-q', '-n', `${Math.min(MAX_BLENDER_COUNT, availableParallelism())}`, ...options],
        { LP_NUM_THREADS: '1' },
      );
    },
  },
  e2e: {
    prerequisites: { ...BLENDER_PREREQUISITES, Chromium: findChromium() },
    run(options: string[]) {
      preparePythonEnvironment();
      buildAddonZip();
      runNodeScript('@playwright/test/cli', ['test', '--config', 'test/e2e', ...options]);
    },
  },
};

function runNodeScript(moduleName: string, scriptArguments: string[]) {
  execFileSync(process.execPath, [require.resolve(moduleName), ...scriptArguments], { stdio: 'inherit' });
}

function runSuite(suite: (typeof SUITES)[keyof typeof SUITES], options: string[]) {
  const missing = Object.entries(suite.prerequisites)
    .filter(([, found]) => !found)
    .map(([name]) => name);
  if (missing.length > 0)
    return { isOk: !process.env.CI, text: `skipped, it needs ${missing.join(' and ')}` };
  try {
    suite.run(options);
    return { isOk: true, text: 'passed' };
  } catch (error) {
    return { isOk: false, text: `FAILED (${getErrorMessage(error)})` };
  }
}

const [chosenName, ...options] = process.argv.slice(2);
const chosen = Object.entries(SUITES).filter(([name]) => name === (chosenName ?? name));
if (chosen.length === 0)
  throw new Error(`There is no suite ${chosenName}. Choose from ${Object.keys(SUITES).join(', ')}.`);

const outcomes = chosen.map(([name, suite]) => ({ name, ...runSuite(suite, options) }));
for (const { name, text } of outcomes) console.log(`Suite ${name}: ${text}`);
process.exit(outcomes.every((outcome) => outcome.isOk) ? 0 : 1);
