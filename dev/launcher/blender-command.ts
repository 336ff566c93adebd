import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import type { Readable, Writable } from 'node:stream';

import which from 'which';

export type BlenderProcess = ChildProcessByStdio<Writable, Readable, null>;

const MACOS_EXECUTABLE = '/Applications/Blender.app/Contents/MacOS/Blender';

/** Returns null if there is no Blender. Throws if BLENDER names one that does not exist. */
export function findBlender(): string | null {
  const named = process.env.BLENDER;
  const executable = which.sync(named || 'blender', { nothrow: true });
  if (named && !executable) throw new Error(`BLENDER is set to ${named}, which is not an executable.`);
  return executable ?? (existsSync(MACOS_EXECUTABLE) ? MACOS_EXECUTABLE : null);
}

/** Starts Blender with a profile of its own, so that the developer's preferences are never touched. */
export function spawnBlender(
  executable: string,
  profileDirectory: string,
  blenderArguments: string[],
): BlenderProcess {
  // A distribution's Blender takes the first Python on PATH, which must be the system's.
  const env: NodeJS.ProcessEnv = {
    ...process.env,
    PATH: `${dirname(executable)}${delimiter}${process.env.PATH}`,
  };
  for (const name of ['config', 'scripts', 'extensions']) {
    const directory = join(profileDirectory, name);
    mkdirSync(directory, { recursive: true });
    env[`BLENDER_USER_${name.toUpperCase()}`] = directory;
  }

  const needsVirtualDisplay = process.platform === 'linux' && !env.DISPLAY && !env.WAYLAND_DISPLAY;
  if (needsVirtualDisplay && !which.sync('xvfb-run', { nothrow: true })) {
    throw new Error('Blender needs a display. Install xvfb, or run this on a desktop.');
  }
  const prefix = needsVirtualDisplay
    ? ['--auto-servernum', '--server-args=-screen 0 1280x800x24', executable]
    : [];
  return spawn(needsVirtualDisplay ? 'xvfb-run' : executable, [...prefix, ...blenderArguments], {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
    detached: process.platform !== 'win32',
  });
}

/** Ends Blender together with its virtual display, which is in the same process group. */
export function stopBlender(blender: BlenderProcess): void {
  if (blender.pid === undefined || blender.exitCode !== null || blender.signalCode !== null) return;
  process.kill(process.platform === 'win32' ? blender.pid : -blender.pid);
}
