/** What the app needs from the device. An entry point hands these in. */
import type { ComponentType, Ref } from 'react';

import type { AccessService } from './access';
import type { MotionTracker } from './tracker';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface RecordStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export interface NetworkService {
  /** Whether the phone is on Wi-Fi or on a cable. */
  hasLocalNetwork(): Promise<boolean>;
}

export interface DisplayService {
  setKeptAwake(isKeptAwake: boolean): Promise<void>;
  setOrientationLocked(isLocked: boolean): Promise<void>;
}

export interface FrameDisplay {
  /** Settles once the JPEG is on screen, or rejects if it cannot be decoded. */
  showFrame(jpeg: Blob): Promise<void>;
}

export interface MonitorProps {
  ref: Ref<FrameDisplay>;
}

export interface AppServices {
  /** Null in a build that has no way to sell access. */
  access: AccessService | null;
  storage: RecordStorage;
  secureStorage: SecureStorage;
  network: NetworkService;
  display: DisplayService;
  tracker: MotionTracker;
  /** A view that fills its parent with the latest frame. */
  Monitor: ComponentType<MonitorProps>;
}

let services: AppServices | null = null;

export function provideServices(provided: AppServices): void {
  services = provided;
}

export function getServices(): AppServices {
  if (!services) throw new Error('getServices() was called before provideServices()');
  return services;
}
