import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { PROJECT_DIRECTORY } from '../../desktop/build/paths';
import { findPython } from '../../desktop/build/python';
import { findBlender } from '../../dev/launcher/blender-command';

const VENV_DIRECTORY = join(PROJECT_DIRECTORY, '.venv');

export const VENV_PYTHON = join(
  VENV_DIRECTORY,
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);
export const PYTHON_ENVIRONMENT = {
  ...process.env,
  BLENDER: findBlender() ?? undefined,
  PYTHONPATH: ['desktop', 'test/plugin'].map((path) => join(PROJECT_DIRECTORY, path)).join(delimiter),
};

/** Puts requirements-dev.txt in the project's own `.venv`. */
export function preparePythonEnvironment(): void {
  const python = findPython();
  if (python === null) throw new Error('Python was not found. Install it, or set PYTHON.');
  if (!existsSync(VENV_PYTHON)) execFileSync(python, ['-m', 'venv', VENV_DIRECTORY], { stdio: 'inherit' });
  runPython(['-m', 'pip', 'install', '--quiet', '--disable-pip-version-check', '-r', 'requirements-dev.txt']);
}

/** Throws if Python exits with an error. */
export function runPython(pythonArguments: string[], variables: Record<string, string> = {}): void {
  execFileSync(VENV_PYTHON, pythonArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...PYTHON_ENVIRONMENT, ...variables },
    stdio: 'inherit',
  });
}
