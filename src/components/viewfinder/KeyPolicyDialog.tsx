import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyPolicyChoices } from '@/components/panels/KeyPolicyChoices';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { useHostSetup } from '@/hooks/use-host-setup';
import { confirmKeyPolicy, stopTake } from '@/stores/recording';
import { Spacing } from '@/theme/tokens';

export function KeyPolicyDialog(): ReactElement {
  const [policy, setPolicy] = useState(useHostSetup(({ settings }) => settings.keyPolicy));
  return (
    <DialogFrame title="This camera already has keys" onDismiss={stopTake}>
      <View style={styles.choices}>
        <KeyPolicyChoices selected={policy} onSelect={setPolicy} />
      </View>
      <ButtonRow>
        <Button kind="secondary" label="Cancel" onPress={stopTake} />
        <Button label="Start recording" onPress={() => confirmKeyPolicy(policy)} />
      </ButtonRow>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -Spacing.lg },
});
