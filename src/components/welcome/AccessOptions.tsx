import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { type AccessChoice, useAccess } from '@/stores/access';
import { usePalette } from '@/theme/palette';

const OPTIONS = [
  {
    choice: 'trial',
    icon: 'sparkles',
    tile: 'amber',
    label: '3-day free trial',
    detail: 'Nothing is charged when it ends.',
  },
  {
    choice: 'month',
    icon: 'calendar',
    tile: 'blue',
    label: 'One month',
    detail: '30 days. It never renews by itself.',
  },
  {
    choice: 'unlimited',
    icon: 'infinite',
    tile: 'purple',
    label: 'Unlimited',
    detail: 'Pay once, and keep it for good.',
  },
] as const;

export function AccessOptions({ onChoose }: { onChoose(choice: AccessChoice): void }): ReactElement {
  const palette = usePalette();
  const entitlement = useAccess((access) => access.entitlement);
  const pendingChoice = useAccess((access) => access.pendingChoice);
  return (
    <Section>
      {OPTIONS.map(({ choice, detail, ...row }) => {
        const isUsedTrial = choice === 'trial' && entitlement?.trialUsed;
        return (
          <Row
            key={choice}
            {...row}
            detail={isUsedTrial ? 'Already used.' : detail}
            disabled={pendingChoice !== null || entitlement?.status === 'unlimited' || isUsedTrial}
            onPress={() => onChoose(choice)}
          >
            {pendingChoice === choice && <ActivityIndicator color={palette.accent} />}
          </Row>
        );
      })}
    </Section>
  );
}
