import { formatDistanceToNow } from 'date-fns';
import type { ReactElement } from 'react';

import type { Host } from '@/api/storage/tables';
import { Row, type RowProps } from '@/components/ui/Row';

export function HostRow({
  host,
  ...props
}: { host: Host } & Pick<RowProps, 'onPress' | 'children'>): ReactElement {
  const lastUse = host.lastUsedAt
    ? `\nUsed ${formatDistanceToNow(host.lastUsedAt, { addSuffix: true })}`
    : '';
  return (
    <Row
      icon="desktop"
      tile="blue"
      label={host.name}
      detail={`${host.address}:${host.port}${lastUse}`}
      {...props}
    />
  );
}
