import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

/** Stands for reaching a store. It sends nothing. */
export async function isOnline(): Promise<boolean> {
  return Platform.OS === 'web' ? navigator.onLine : (await NetInfo.fetch()).isConnected !== false;
}
