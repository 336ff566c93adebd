import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type KeyPolicy, keyPolicySchema } from '@/api/protocol/fields';
import { Row } from '@/components/ui/Row';
import { KEY_POLICY_TEXT } from '@/constants/key-policies';

interface KeyPolicyChoicesProps {
  selected: KeyPolicy;
  onSelect(policy: KeyPolicy): void;
}

export function KeyPolicyChoices({ selected, onSelect }: KeyPolicyChoicesProps): ReactElement {
  return (
    <View role="radiogroup">
      {keyPolicySchema.options.map((policy) => (
        <Row
          key={policy}
          label={KEY_POLICY_TEXT[policy].label}
          detail={KEY_POLICY_TEXT[policy].description}
          isChecked={policy === selected}
          onPress={() => onSelect(policy)}
        />
      ))}
    </View>
  );
}
