import { useEffect, useRef } from 'react';

import { chooseAccess, useAccess } from '@/stores/access';
import { openDialog } from '@/stores/dialogs';
import { postNotice } from '@/stores/notices';
import { selectIsInTake, useRecording } from '@/stores/recording';

const MESSAGES = {
  ending: 'Your month ends within three days. It does not renew by itself.',
  ended: 'Your month has ended. Nothing was charged.',
};

/** Asks once a launch as a month nears its end and once when it has ended, but never during a take. */
export function useRenewalPrompt(): void {
  const stage = useAccess((access) => access.renewalStage);
  const isInTake = useRecording(selectIsInTake);
  const promptedStage = useRef<typeof stage>(null);

  useEffect(() => {
    if (isInTake || stage === promptedStage.current) return;
    promptedStage.current = stage;
    if (!stage) return;
    openDialog({
      title: 'Buy another month?',
      message: MESSAGES[stage],
      confirmLabel: 'Buy a month',
      cancelLabel: 'Not now',
      onConfirm: buyMonth,
    });
  }, [stage, isInTake]);
}

async function buyMonth(): Promise<void> {
  await chooseAccess('month');
  const { error } = useAccess.getState();
  postNotice(error ? 'error' : 'success', error ?? '30 days added');
}
