import { create } from 'zustand';

export type PanelName = 'cameras' | 'motion' | 'takes' | 'tools';

interface ViewfinderState {
  panel: PanelName | null;
  areControlsHidden: boolean;
}

export const useViewfinder = create<ViewfinderState>(() => ({ panel: null, areControlsHidden: false }));

export function openPanel(panel: PanelName): void {
  useViewfinder.setState({ panel });
}

export function closePanel(): void {
  useViewfinder.setState({ panel: null });
}

export function setControlsHidden(areControlsHidden: boolean): void {
  useViewfinder.setState({ areControlsHidden, panel: null });
}
