import { create } from 'zustand';

import { logDiagnostic } from '@/utils/diagnostic-log';
import { getErrorMessage } from '@/utils/errors';

export interface Notice {
  tone: 'info' | 'success' | 'error';
  text: string;
}

export const useNotices = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function postNotice(tone: Notice['tone'], text: string): void {
  useNotices.setState({ notice: { tone, text } });
}

export function dismissNotice(): void {
  useNotices.setState({ notice: null });
}

/** Tells the user if `write` fails. The change stays in memory, and the record's next write includes it. */
export function reportFailedWrite(write: Promise<unknown>): void {
  write.catch((error: unknown) => {
    logDiagnostic(`A write to storage failed: ${getErrorMessage(error)}`);
    postNotice('error', 'That could not be saved on this phone. Check its free space.');
  });
}
