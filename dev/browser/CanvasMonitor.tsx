import { type CSSProperties, type ReactElement, useImperativeHandle, useRef } from 'react';

import type { MonitorProps } from '@/api/services';

import { TrackerHint } from './TrackerHint';

export function CanvasMonitor({ ref }: MonitorProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      async showFrame(jpeg) {
        const bitmap = await createImageBitmap(jpeg);
        canvas.current?.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
      },
    }),
    [],
  );
  return (
    <>
      <canvas ref={canvas} style={CANVAS_STYLE} />
      <TrackerHint />
    </>
  );
}

const CANVAS_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', cursor: 'grab' };
