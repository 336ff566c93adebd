import { type ReactElement, useState } from 'react';

import { parseTypedAddress } from '@/api/link/address';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack, Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { updateAddressDraft, useAddressDraft } from '@/stores/address-draft';
import { connect } from '@/stores/connection';

export function AddressScreen(): ReactElement {
  const draft = useAddressDraft();
  const [errors, setErrors] = useState<{ address?: string; port?: string }>({});
  const submitAddress = (): void => {
    const result = parseTypedAddress(draft.address, draft.port);
    if ('error' in result) {
      setErrors({ [result.field]: result.error });
      return;
    }
    goBack();
    void connect(result.target);
  };
  const changeDraft = (changes: Partial<typeof draft>): void => {
    setErrors({});
    updateAddressDraft(changes);
  };

  return (
    <Screen hasBack title="Enter address">
      <Card isPadded>
        <TextField
          autoFocus
          label="Address"
          error={errors.address}
          placeholder="192.168.1.5"
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="go"
          value={draft.address}
          onChangeText={(address) => changeDraft({ address })}
          onSubmitEditing={submitAddress}
        />
        <TextField
          label="Port"
          error={errors.port}
          inputMode="numeric"
          value={draft.port}
          onChangeText={(port) => changeDraft({ port })}
          onSubmitEditing={submitAddress}
        />
        <Button label="Connect" onPress={submitAddress} />
      </Card>
      <AppText variant="footnote" tone="secondary">
        Blender shows its address under the pairing code. The first time, it asks you to allow this phone.
      </AppText>
    </Screen>
  );
}
