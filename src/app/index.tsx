import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccess } from '@/stores/access';

export default function IndexRoute(): ReactElement {
  const hasAccess = useAccess((access) => access.level === 'active');
  return <Redirect href={hasAccess ? '/connect' : '/welcome'} />;
}
