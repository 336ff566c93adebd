/** Numbers that change with every frame or pose, followed on the UI thread so that nothing renders. */
import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';

import { getRoll } from '@/motion/rotation';
import { cameraPoseStore } from '@/stores/capture';
import { selectFocalMm } from '@/stores/lens';
import { useSession } from '@/stores/session';

export const useCurrentFrame = createLiveValueHook(useSession, (session) => session.currentFrame);
export const useFocalMm = createLiveValueHook(useSession, (session) => selectFocalMm(session) ?? 0);
export const useFocusMeters = createLiveValueHook(
  useSession,
  ({ lens, scene }) => (lens?.focusDistance ?? 0) * (scene?.unitScale ?? 1),
);
export const useCameraRoll = createLiveValueHook(cameraPoseStore, ({ pose }) =>
  pose ? getRoll(pose.quat) : 0,
);

function createLiveValueHook<State>(
  store: StoreApi<State>,
  selector: (state: State) => number,
): () => SharedValue<number> {
  return function useLiveValue() {
    return useSharedSelector(store, selector);
  };
}

function useSharedSelector<State>(
  store: StoreApi<State>,
  selector: (state: State) => number,
): SharedValue<number> {
  const value = useSharedValue(selector(store.getState()));
  useEffect(() => {
    value.set(selector(store.getState()));
    return store.subscribe((state, previous) => {
      if (selector(state) !== selector(previous)) value.set(selector(state));
    });
  }, [store, selector, value]);
  return value;
}
