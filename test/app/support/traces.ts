import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Pose } from '@/api/protocol/fields';

/** A slow walk with a hand's tremor, at 60 Hz, in tracker axes. */
export function generateTrace(seconds = 5): Pose[] {
  return Array.from({ length: seconds * 60 }, (_, index) => {
    const t = index / 60;
    const getTremor = (phase: number) => 0.002 * (Math.sin(47 * t + phase) + Math.sin(71 * t + 2 * phase));
    return { t, pos: [0.3 * t + getTremor(1), getTremor(2), getTremor(3)], quat: [0, 0, 0, 1] };
  });
}

/** The generated trace, and those in the DOLLYHAND_TRACES directory, by name. */
export function loadTraces(): [string, Pose[]][] {
  const directory = process.env.DOLLYHAND_TRACES ?? '';
  const names = directory ? readdirSync(directory).filter((name) => name.endsWith('.csv')) : [];
  const readTrace = (name: string) =>
    readFileSync(join(directory, name), 'utf8')
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split(',').map(Number))
      .map((row) => ({ t: row[0], pos: row.slice(1, 4), quat: row.slice(4) }) as Pose);
  return [['generated', generateTrace()], ...names.map((name): [string, Pose[]] => [name, readTrace(name)])];
}
