import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { pluginLink } from '@/api/link/plugin-link';
import type { ScriptButton } from '@/api/protocol/plugin-messages';
import { SCRIPT_TIMEOUT_MS } from '@/constants/link';

import { postNotice } from './notices';

interface ScriptRun {
  runId: string;
  script: ScriptButton;
  timer: ReturnType<typeof setTimeout>;
}

export const useScriptRuns = create<{ runs: ScriptRun[] }>(() => ({ runs: [] }));

export function runScript(script: ScriptButton): void {
  const runId = randomUUID();
  const timer = setTimeout(() => finishScriptRun(runId, 'No response'), SCRIPT_TIMEOUT_MS);
  useScriptRuns.setState(({ runs }) => ({ runs: [...runs, { runId, script, timer }] }));
  pluginLink.send({ type: 'run-script', runId, id: script.id });
}

/** `error` is null for a success. A result that comes after the timeout is ignored. */
export function finishScriptRun(runId: string, error: string | null): void {
  const { runs } = useScriptRuns.getState();
  const run = runs.find((each) => each.runId === runId);
  if (!run) return;
  clearTimeout(run.timer);
  useScriptRuns.setState({ runs: runs.filter((each) => each !== run) });
  postNotice(error === null ? 'success' : 'error', `${run.script.label}: ${error ?? 'ok'}`);
}
