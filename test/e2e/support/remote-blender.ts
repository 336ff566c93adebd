import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PYTHON_ENVIRONMENT, VENV_PYTHON } from '../../runner/python-environment';

export interface RemoteBlender {
  /** Calls a method of `BlenderProcess`, or a function in `test/plugin/in_blender`. */
  call<Result>(name: string, ...parameters: unknown[]): Promise<Result>;
  quit(): Promise<void>;
}

/** Starts a real Blender with the built add-on, listening. `options` are those of `BlenderProcess`. */
export function startBlender(options: object = {}): RemoteBlender {
  const bridge = spawn(VENV_PYTHON, ['-m', 'support.serve_blender', JSON.stringify(options)], {
    env: PYTHON_ENVIRONMENT,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(bridge, 'exit');
  const replies = createInterface(bridge.stdout)[Symbol.asyncIterator]();
  return {
    async call(...request) {
      bridge.stdin.write(`${JSON.stringify(request)}\n`);
      const { result, error } = JSON.parse((await replies.next()).value);
      if (error) throw new Error(error);
      return result;
    },
    async quit() {
      bridge.stdin.end();
      await exit;
    },
  };
}
