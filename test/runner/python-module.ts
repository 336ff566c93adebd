/** Runs a module of the project's Python environment, such as ruff or mypy. */
import { spawnSync } from 'node:child_process';

import { preparePythonEnvironment, VENV_PYTHON } from './python-environment';

preparePythonEnvironment();
process.exit(spawnSync(VENV_PYTHON, ['-m', ...process.argv.slice(2)], { stdio: 'inherit' }).status ?? 1);
