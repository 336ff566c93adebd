import type { ReactElement } from 'react';

import { FramingTools } from './FramingTools';
import { LensTools } from './LensTools';
import { MovingTools } from './MovingTools';
import { PanelHeader, PanelScroll } from './PanelLayout';
import { RecordingTools } from './RecordingTools';
import { ShotTools } from './ShotTools';

export function ToolsPanel(): ReactElement {
  return (
    <>
      <PanelHeader title="Tools" />
      <PanelScroll>
        <MovingTools />
        <LensTools />
        <FramingTools />
        <RecordingTools />
        <ShotTools />
      </PanelScroll>
    </>
  );
}
