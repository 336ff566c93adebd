/** Keeps the plug-in and the capture loop in step with the host's settings. */
import { Dimensions } from 'react-native';

import { pluginLink } from '@/api/link/plugin-link';
import type { AppMessageOf } from '@/api/protocol/app-messages';

import { captureLoop } from './capture';
import { getActiveSetup, useHosts } from './hosts';
import { useSession } from './session';

const MAX_PICTURE_SIDE = 1280;
const MAX_PIXEL_RATIO = 2;

export function getEffectiveCaptureFps(): number {
  return Math.min(getActiveSetup().settings.captureFps, useSession.getState().maxCaptureFps);
}

/** Sends `config` now and on every change. Returns the function that stops that. */
export function startConfigSync(): () => void {
  let sentText = '';
  const syncConfig = (): void => {
    const config = buildConfig();
    captureLoop.setSettings({ ...getActiveSetup().settings, captureFps: config.captureFps });
    const text = JSON.stringify(config);
    if (text !== sentText) pluginLink.send(config);
    sentText = text;
  };

  syncConfig();
  const unsubscribeFromHosts = useHosts.subscribe(syncConfig);
  const windowSubscription = Dimensions.addEventListener('change', syncConfig);
  return () => {
    unsubscribeFromHosts();
    windowSubscription.remove();
  };
}

function buildConfig(): AppMessageOf<'config'> {
  const { settings, tools } = getActiveSetup();
  const { width, height, scale } = Dimensions.get('window');
  const convertToPixels = (points: number): number =>
    Math.min(MAX_PICTURE_SIDE, Math.ceil(points * Math.min(scale, MAX_PIXEL_RATIO)));
  return {
    type: 'config',
    ...settings,
    captureFps: getEffectiveCaptureFps(),
    streamFps: Math.min(settings.streamFps, useSession.getState().maxStreamFps),
    maxWidth: convertToPixels(width),
    maxHeight: convertToPixels(height),
    shading: tools.shading,
    channels: tools.channels,
  };
}
