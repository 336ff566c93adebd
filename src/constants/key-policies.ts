import type { KeyPolicy } from '@/api/protocol/fields';

export const KEY_POLICY_TEXT: Record<KeyPolicy, { label: string; description: string }> = {
  replaceRange: { label: 'Replace', description: 'Overwrites only the frames you record.' },
  offsetExisting: { label: 'Add on top', description: 'Adds your move to the existing one.' },
  newLayerCamera: { label: 'New camera', description: 'Records on a copy of the camera.' },
};
