import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import {
  DEFAULT_MOTION_SETTINGS,
  DEFAULT_TOOL_SETTINGS,
  type MotionSettings,
  type ToolSettings,
} from '@/api/host-settings';
import type { LinkTarget } from '@/api/link/address';
import type { HandshakeResult } from '@/api/link/handshake';
import { deletePairingKey, savePairingKey } from '@/api/storage/pairings';
import { type Host, hostTable } from '@/api/storage/tables';
import { MAX_HOST_NAME_LENGTH } from '@/constants/limits';

import { reportFailedWrite } from './notices';
import { useSession } from './session';
import { deleteTakes } from './takes';

export type HostSetup = Pick<Host, 'settings' | 'tools' | 'scripts'>;

const DEFAULT_SETUP: HostSetup = {
  settings: DEFAULT_MOTION_SETTINGS,
  tools: DEFAULT_TOOL_SETTINGS,
  scripts: [],
};

/** The most recently used host is first. */
export const useHosts = create<{ hosts: Host[] }>(() => ({ hosts: [] }));

export async function loadHosts(): Promise<void> {
  setHosts(await hostTable.loadRecords());
}

export function findHostByDesktop(desktopId: string): Host | undefined {
  return useHosts.getState().hosts.find((host) => host.desktopId === desktopId);
}

export function getHostTarget({ name, address, otherAddresses, port, desktopId }: Host): LinkTarget {
  return { name, addresses: [address, ...otherAddresses], port, desktopId };
}

/** Adds the desktop that has just welcomed this phone, or brings its addresses up to date. */
export function rememberHost(target: LinkTarget, { address, challenge, key }: HandshakeResult): Host {
  const host: Host = {
    id: randomUUID(),
    name: (challenge.desktopName.trim() || address).slice(0, MAX_HOST_NAME_LENGTH),
    ...DEFAULT_SETUP,
    ...findHostByDesktop(challenge.desktopId),
    desktopId: challenge.desktopId,
    address,
    otherAddresses: target.addresses.filter((other) => other !== address),
    port: target.port,
    protocolVersion: challenge.protocolVersion,
    lastUsedAt: new Date().toISOString(),
  };
  saveHost(host);
  if (key) reportFailedWrite(savePairingKey(host.id, key));
  return host;
}

export function updateHost(id: string | null, changes: Partial<Host>): void {
  const host = useHosts.getState().hosts.find((each) => each.id === id);
  if (host) saveHost({ ...host, ...changes });
}

/** Also deletes its key and its take notes. */
export function deleteHost(id: string): void {
  setHosts(useHosts.getState().hosts.filter((host) => host.id !== id));
  deleteTakes((take) => take.hostId === id);
  reportFailedWrite(Promise.all([hostTable.deleteRecord(id), deletePairingKey(id)]));
}

export function findHostSetup(hosts: Host[], hostId: string | null): HostSetup {
  return hosts.find((host) => host.id === hostId) ?? DEFAULT_SETUP;
}

export function getActiveSetup(): HostSetup {
  return findHostSetup(useHosts.getState().hosts, useSession.getState().hostId);
}

export function updateMotionSettings(changes: Partial<MotionSettings>): void {
  updateHost(useSession.getState().hostId, { settings: { ...getActiveSetup().settings, ...changes } });
}

export function updateToolSettings(changes: Partial<ToolSettings>): void {
  updateHost(useSession.getState().hostId, { tools: { ...getActiveSetup().tools, ...changes } });
}

function saveHost(host: Host): void {
  setHosts([host, ...useHosts.getState().hosts.filter((other) => other.id !== host.id)]);
  reportFailedWrite(hostTable.saveRecord(host));
}

function setHosts(hosts: Host[]): void {
  const getUseTime = (host: Host): number => (host.lastUsedAt ? Date.parse(host.lastUsedAt) : 0);
  useHosts.setState({ hosts: hosts.sort((first, second) => getUseTime(second) - getUseTime(first)) });
}
