import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LiveNumber } from '@/components/ui/LiveNumber';
import { useHostSetup } from '@/hooks/use-host-setup';
import { useFocusMeters } from '@/hooks/use-live-values';
import { moveLens, selectFocalMm } from '@/stores/lens';
import { useSession } from '@/stores/session';
import { Size } from '@/theme/tokens';

import { Capsule } from './Capsule';
import { CapsuleButton } from './CapsuleButton';
import { CapsuleStrip } from './CapsuleStrip';

const PRIMES_MM = [14, 18, 24, 35, 50, 85, 100, 135];

/** The focus readout and the prime lenses, each while its tool is on. */
export function LensStrip(): ReactElement | null {
  const { primes, tapToFocus } = useHostSetup((setup) => setup.tools);
  const mountedPrime = useSession((session) => PRIMES_MM.find((mm) => mm === selectFocalMm(session)));
  if (!primes && !tapToFocus) return null;

  return (
    <CapsuleStrip>
      {tapToFocus && <FocusReadout />}
      {primes &&
        PRIMES_MM.map((mm) => (
          <CapsuleButton
            key={mm}
            aria-label={`${mm} mm`}
            text={`${mm}`}
            tone={mm === mountedPrime ? 'accent' : 'text'}
            onPress={() => moveLens('focalMm', mm)}
          />
        ))}
    </CapsuleStrip>
  );
}

function FocusReadout(): ReactElement {
  const meters = useFocusMeters();
  return (
    <Capsule style={{ height: Size.touch }}>
      <Icon name="scan" size={16} tone="accent" />
      <LiveNumber label="Focus distance in metres" value={meters} decimalCount={1} characterCount={4.5} />
      <AppText variant="readout" tone="secondary">
        m
      </AppText>
    </Capsule>
  );
}
