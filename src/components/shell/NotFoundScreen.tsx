import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { goBack, Screen } from '@/components/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <Placeholder
        icon="compass-outline"
        headline="This link leads nowhere"
        help="It may be cut short, or meant for a newer version."
      >
        <Button label="Go to Dollyhand" onPress={goBack} />
      </Placeholder>
    </Screen>
  );
}
