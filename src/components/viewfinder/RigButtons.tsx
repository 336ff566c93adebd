import type { ReactElement } from 'react';

import { useHostSetup } from '@/hooks/use-host-setup';
import { toggleHold, useTracking } from '@/stores/capture';
import { resetOrigin, setChannelArmed } from '@/stores/recording';
import { useSession } from '@/stores/session';

import { HiddenInTake } from './HiddenInTake';
import { RoundButton } from './RoundButton';

export function HoldButton(): ReactElement {
  const isHolding = useSession((session) => session.holding);
  return (
    <RoundButton
      worksDuringDrag
      icon="hand-left"
      label="Hold"
      caption="Hold"
      isOn={isHolding}
      disabled={useIsStreamOnly()}
      onPress={toggleHold}
    />
  );
}

export function ResetOriginButton(): ReactElement {
  return (
    <RoundButton
      worksDuringDrag
      icon="locate"
      label="Reset origin"
      caption="Reset"
      disabled={useIsStreamOnly()}
      onPress={resetOrigin}
    />
  );
}

export function KeyLensButton({ hasCaption }: { hasCaption?: boolean }): ReactElement {
  const isArmed = useHostSetup(({ tools }) => tools.channels.includes('focal'));
  return (
    <HiddenInTake>
      <RoundButton
        icon="key"
        label="Record focal length"
        caption={hasCaption ? 'Key lens' : undefined}
        isOn={isArmed}
        onPress={() => setChannelArmed('focal', !isArmed)}
      />
    </HiddenInTake>
  );
}

function useIsStreamOnly(): boolean {
  return useTracking(({ status }) => status.level === 'none');
}
