import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { MonitorProps } from '@/api/services';

import { type DollyMonitorHandle, DollyMonitorView } from '../../modules/dolly-monitor/src';

export function NativeMonitor({ ref }: MonitorProps): ReactElement {
  const view = useRef<DollyMonitorHandle>(null);
  useImperativeHandle(
    ref,
    () => ({
      async showFrame(jpeg) {
        const base64 = await readBase64(jpeg);
        await view.current?.showJpeg(base64);
      },
    }),
    [],
  );
  return <DollyMonitorView ref={view} style={StyleSheet.absoluteFill} />;
}

/** React Native's FileReader encodes in native code, so JavaScript never touches the bytes. */
function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.readAsDataURL(blob);
  });
}
