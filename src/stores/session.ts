/** The link's state and what the plug-in has said of its scene. Kept in memory only. */
import { create } from 'zustand';

import type { LinkTarget } from '@/api/link/address';
import type { ConnectFailure } from '@/api/link/handshake';
import type { PluginMessageOf, SceneCamera, SceneTake } from '@/api/protocol/plugin-messages';
import type { NumberRange } from '@/constants/limits';

export interface Session {
  state: 'idle' | 'connecting' | 'connected' | 'failed' | 'lost';
  target: LinkTarget | null;
  failure: ConnectFailure | null;
  /** Shown on both screens while the artist is asked for approval. */
  approvalCode: string | null;
  hostId: string | null;
  maxCaptureFps: number;
  maxStreamFps: number;
  isDesktopBusy: boolean;
  scene: PluginMessageOf<'scene'> | null;
  cameras: SceneCamera[];
  activeCameraId: string | null;
  lens: PluginMessageOf<'lens'> | null;
  stream: PluginMessageOf<'stream'> | null;
  /** The takes in the open file, by id. */
  sceneTakes: ReadonlyMap<string, SceneTake>;
  takePath: PluginMessageOf<'take-path'> | null;
  currentFrame: number;
  playing: boolean;
  reviewing: boolean;
  holding: boolean;
  /** How far the camera aims above the phone. Not saved: connecting never moves the camera. */
  tiltOffsetDegrees: number;
}

export const useSession = create<Session>(() => ({
  state: 'idle',
  target: null,
  failure: null,
  approvalCode: null,
  hostId: null,
  maxCaptureFps: Infinity,
  maxStreamFps: Infinity,
  isDesktopBusy: false,
  scene: null,
  cameras: [],
  activeCameraId: null,
  lens: null,
  stream: null,
  sceneTakes: new Map(),
  takePath: null,
  currentFrame: 0,
  playing: false,
  reviewing: false,
  holding: false,
  tiltOffsetDegrees: 0,
}));

export function resetSession(changes: Partial<Session> = {}): void {
  useSession.setState({ ...useSession.getInitialState(), ...changes });
}

/** Whether Viewfinder has something to show, even if only a frozen frame. */
export function selectIsLinked({ state }: Session): boolean {
  return state === 'connected' || state === 'lost';
}

export function selectHasCamera(session: Session): boolean {
  return session.activeCameraId !== null;
}

export function selectActiveCamera(session: Session): SceneCamera | undefined {
  return session.cameras.find((camera) => camera.id === session.activeCameraId);
}

/** The frames that a take may cover: in to out, or else the whole scene. */
export function getRecordableRange(scene: PluginMessageOf<'scene'>): NumberRange {
  return { min: scene.range?.inFrame ?? scene.frameStart, max: scene.range?.outFrame ?? scene.frameEnd };
}

export function selectAspect({ scene }: Session): number {
  return scene?.aspect ?? 16 / 9;
}
