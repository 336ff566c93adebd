/** This phone's identity and its key for each host, in secure storage. */
import { randomUUID } from 'expo-crypto';

import { idSchema } from '../protocol/fields';
import { pairingKeySchema } from '../protocol/plugin-messages';
import { getServices } from '../services';
import { decodeRecord, encodeRecord } from './record-format';

const PHONE_ID_KEY = 'phone-id';

export async function loadPhoneId(): Promise<string> {
  const { secureStorage } = getServices();
  const text = await secureStorage.getItem(PHONE_ID_KEY);
  if (text !== null) return decodeRecord(text, idSchema);
  const phoneId = randomUUID();
  await secureStorage.setItem(PHONE_ID_KEY, encodeRecord(phoneId));
  return phoneId;
}

export async function loadPairingKey(hostId: string): Promise<string | null> {
  const text = await getServices().secureStorage.getItem(getStorageKey(hostId));
  return text === null ? null : decodeRecord(text, pairingKeySchema);
}

export function savePairingKey(hostId: string, key: string): Promise<void> {
  return getServices().secureStorage.setItem(getStorageKey(hostId), encodeRecord(key));
}

export function deletePairingKey(hostId: string): Promise<void> {
  return getServices().secureStorage.removeItem(getStorageKey(hostId));
}

function getStorageKey(hostId: string): string {
  return `pairing.${hostId}`;
}
