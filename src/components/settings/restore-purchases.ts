import { chooseAccess, useAccess } from '@/stores/access';
import { postNotice } from '@/stores/notices';

import { describeAccess } from '../welcome/access-text';

export async function restorePurchases(): Promise<void> {
  await chooseAccess('restore');
  const access = useAccess.getState();
  postNotice(access.error ? 'error' : 'success', access.error ?? `Restored. ${describeAccess(access)}.`);
}
