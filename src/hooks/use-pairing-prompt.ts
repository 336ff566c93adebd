import { useEffect } from 'react';

import type { LinkTarget } from '@/api/link/address';
import { useAccess } from '@/stores/access';
import { connect } from '@/stores/connection';
import { openDialog } from '@/stores/dialogs';
import { setPairingRequest, usePairingRequest } from '@/stores/pairing-request';
import { selectIsLinked, useSession } from '@/stores/session';

/** Asks about a pairing link from outside the app, once there is access and no other link. */
export function usePairingPrompt(): void {
  const target = usePairingRequest((request) => request.target);
  const hasAccess = useAccess((access) => access.level === 'active');
  const isLinked = useSession(selectIsLinked);
  useEffect(() => {
    if (target && hasAccess && !isLinked) askToPair(target);
  }, [target, hasAccess, isLinked]);
}

function askToPair(target: LinkTarget): void {
  setPairingRequest(null);
  openDialog({
    title: `Pair with ${target.name}?`,
    message: `A link asks to connect this phone to ${target.addresses.join(' or ')}. Pair only if that is your computer.`,
    confirmLabel: 'Pair',
    onConfirm: () => connect(target),
  });
}
