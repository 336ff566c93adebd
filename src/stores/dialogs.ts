import { create } from 'zustand';

export interface DialogRequest {
  title: string;
  message?: string;
  input?: { label: string; initialText: string; maxLength: number };
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Gets the trimmed text of `input`. */
  onConfirm(text: string): void;
}

/** The first request is on screen. */
export const useDialogs = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

export function openDialog(request: DialogRequest): void {
  useDialogs.setState(({ requests }) => ({ requests: [...requests, request] }));
}

export function closeDialog(): void {
  useDialogs.setState(({ requests }) => ({ requests: requests.slice(1) }));
}
