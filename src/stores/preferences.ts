import { create } from 'zustand';

import { type PreferenceName, preferenceTable } from '@/api/storage/tables';

import { reportFailedWrite } from './notices';

export const usePreferences = create<Record<PreferenceName, boolean>>(() => ({
  keepAwake: true,
  haptics: true,
}));

export async function loadPreferences(): Promise<void> {
  for (const { id, value } of await preferenceTable.loadRecords()) usePreferences.setState({ [id]: value });
}

export function setPreference(id: PreferenceName, value: boolean): void {
  usePreferences.setState({ [id]: value });
  reportFailedWrite(preferenceTable.saveRecord({ id, value }));
}
