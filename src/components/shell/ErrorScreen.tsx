import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { reportError } from '@/api/crash-reports';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error]);
  return (
    <Screen>
      <Placeholder
        icon="warning-outline"
        headline="Something went wrong"
        help="Your takes are safe in Blender."
      >
        <Button label="Try again" onPress={retry} />
      </Placeholder>
    </Screen>
  );
}
