import { create } from 'zustand';

import { DEFAULT_PORT } from '@/constants/link';

/** What was typed in Enter address, kept so that a typo can be corrected after a failed attempt. */
export const useAddressDraft = create(() => ({ address: '', port: String(DEFAULT_PORT) }));

export function updateAddressDraft(changes: { address?: string; port?: string }): void {
  useAddressDraft.setState(changes);
}
