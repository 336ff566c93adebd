import { create } from 'zustand';

import { reportError } from '@/api/crash-reports';
import { hostTable, takeTable } from '@/api/storage/tables';

import { checkAccess } from './access';
import { loadHosts } from './hosts';
import { postNotice } from './notices';
import { loadPreferences } from './preferences';
import { loadTakes } from './takes';

export const useStartup = create<{ status: 'loading' | 'ready' | 'failed' }>(() => ({ status: 'loading' }));

/** No screen opens unless this succeeds, so nothing can be written over data that was not read. */
export async function loadStoredData(): Promise<void> {
  try {
    await Promise.all([loadHosts(), loadTakes(), loadPreferences(), checkAccess()]);
  } catch (error) {
    reportError(error);
    useStartup.setState({ status: 'failed' });
    return;
  }
  useStartup.setState({ status: 'ready' });
  const unreadableCount = hostTable.unreadableCount + takeTable.unreadableCount;
  if (unreadableCount > 0) {
    postNotice(
      'error',
      `Saved computers and takes that could not be read: ${unreadableCount}. The rest are here.`,
    );
  }
}
