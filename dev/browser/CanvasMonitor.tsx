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
        if (canvas.current) showBitmap(canvas.current, bitmap);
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

function showBitmap(canvas: HTMLCanvasElement, bitmap: ImageBitmap): void {
  if (canvas.width !== bitmap.width) canvas.width = bitmap.width;
  if (canvas.height !== bitmap.height) canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
}

const CANVAS_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', cursor: 'grab' };
