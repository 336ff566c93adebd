import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DialogFrame } from '@/components/ui/DialogFrame';
import { TextField } from '@/components/ui/TextField';
import { closeDialog, type DialogRequest, useDialogs } from '@/stores/dialogs';

export function DialogHost(): ReactElement | null {
  const request = useDialogs(({ requests }) => requests[0]);
  return request ? <RequestDialog key={request.title} request={request} /> : null;
}

function RequestDialog({ request }: { request: DialogRequest }): ReactElement {
  const { title, message, input, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const [text, setText] = useState(input?.initialText ?? '');
  const isBlank = input !== undefined && text.trim() === '';
  const confirmRequest = (): void => {
    if (isBlank) return;
    closeDialog();
    request.onConfirm(text.trim());
  };

  return (
    <DialogFrame title={title} onDismiss={closeDialog}>
      {message !== undefined && (
        <AppText variant="subhead" tone="secondary">
          {message}
        </AppText>
      )}
      {input && (
        <TextField
          autoFocus
          selectTextOnFocus
          label={input.label}
          error={isBlank ? `${input.label} can’t be empty.` : undefined}
          maxLength={input.maxLength}
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={confirmRequest}
        />
      )}
      <ButtonRow>
        <Button kind="secondary" label={cancelLabel} onPress={closeDialog} />
        <Button
          kind={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          disabled={isBlank}
          onPress={confirmRequest}
        />
      </ButtonRow>
    </DialogFrame>
  );
}
