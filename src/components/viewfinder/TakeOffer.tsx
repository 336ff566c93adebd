import type { ReactElement } from 'react';

import { pluginLink } from '@/api/link/plugin-link';
import { Icon } from '@/components/ui/Icon';
import { dismissOffer, goAgain, useRecording } from '@/stores/recording';

import { CapsuleButton } from './CapsuleButton';
import { CapsuleStrip } from './CapsuleStrip';

/** What an operator does next, offered for a few seconds after Stop. */
export function TakeOffer(): ReactElement | null {
  const take = useRecording(({ isOfferShown, lastTake }) => (isOfferShown ? lastTake : null));
  if (!take) return null;
  const editTake = (action: 'play' | 'revert'): void => {
    dismissOffer();
    pluginLink.send({ type: 'edit-take', takeId: take.takeId, action });
  };

  return (
    <CapsuleStrip>
      <CapsuleButton
        text="Review"
        leading={<Icon name="play" size={14} tone="accent" />}
        onPress={() => editTake('play')}
      />
      <CapsuleButton
        text="Undo"
        leading={<Icon name="arrow-undo" size={14} tone="accent" />}
        onPress={() => editTake('revert')}
      />
      <CapsuleButton
        text="Go again"
        leading={<Icon name="repeat" size={14} tone="accent" />}
        onPress={goAgain}
      />
    </CapsuleStrip>
  );
}
