import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { findPython } from './python';

const REQUIREMENTS_PATH = join(PROJECT_DIRECTORY, 'desktop/requirements.txt');
/** Blender 3.4's Python. */
const OLDEST_PYTHON = '3.10';

/** Returns the paths of the pure-Python wheels that the add-on bundles, downloading them once. */
export function fetchWheels(): string[] {
  const digest = createHash('sha256').update(readFileSync(REQUIREMENTS_PATH)).digest('hex').slice(0, 12);
  const directory = join(CACHE_DIRECTORY, `wheels-${digest}`);
  if (!existsSync(directory)) {
    const python = findPython();
    if (python === null)
      throw new Error('Building the add-on needs Python with pip. Install it, or set PYTHON.');
    const partialDirectory = `${directory}.partial`;
    const wheelFilter = ['--only-binary=:all:', '--platform=any', `--python-version=${OLDEST_PYTHON}`];
    const options = ['--quiet', '--disable-pip-version-check', '--no-deps', `--dest=${partialDirectory}`];
    execFileSync(python, ['-m', 'pip', 'download', ...options, ...wheelFilter, '-r', REQUIREMENTS_PATH], {
      stdio: 'inherit',
    });
    renameSync(partialDirectory, directory);
  }
  return readdirSync(directory).map((name) => join(directory, name));
}
