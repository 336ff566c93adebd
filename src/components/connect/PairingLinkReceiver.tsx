import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { parsePairingLink } from '@/api/link/address';
import { goBack } from '@/components/ui/Screen';
import { postNotice } from '@/stores/notices';
import { setPairingRequest } from '@/stores/pairing-request';

/** The route of `dollyhand://pair`. It hands the link to Connect, and leaves at once. */
export function PairingLinkReceiver(): null {
  const parameters = Object.entries(useLocalSearchParams());
  const query = new URLSearchParams(
    parameters.flatMap(([name, values]) => [values].flat().map((value) => [name, value])),
  );
  const link = `dollyhand://pair?${query}`;

  useFocusEffect(
    useCallback(() => {
      const target = parsePairingLink(link);
      setPairingRequest(target);
      if (!target)
        postNotice('error', 'Part of that pairing link is missing. Scan the code in Blender instead.');
      goBack();
    }, [link]),
  );
  return null;
}
