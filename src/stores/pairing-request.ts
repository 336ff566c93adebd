import { create } from 'zustand';

import type { LinkTarget } from '@/api/link/address';

/** A pairing link that was opened from outside the app. Connect asks before it is used. */
export const usePairingRequest = create<{ target: LinkTarget | null }>(() => ({ target: null }));

export function setPairingRequest(target: LinkTarget | null): void {
  usePairingRequest.setState({ target });
}
