import type { ReactElement } from 'react';

import { pluginLink } from '@/api/link/plugin-link';
import type { AppMessage } from '@/api/protocol/app-messages';
import type { SceneCamera } from '@/api/protocol/plugin-messages';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { useSession } from '@/stores/session';
import { closePanel } from '@/stores/viewfinder';

import { PanelFooter, PanelHeader, PanelList, PanelScroll } from './PanelLayout';

function sendAndClose(message: AppMessage): void {
  pluginLink.send(message);
  closePanel();
}

export function CamerasPanel(): ReactElement {
  const cameras = useSession((session) => session.cameras);
  const createCamera = (): void => sendAndClose({ type: 'create-camera' });
  return (
    <>
      <PanelHeader title="Cameras" />
      {cameras.length === 0 ? (
        <PanelScroll>
          <Placeholder icon="videocam-outline" headline="No cameras in scene — add one in your 3D software.">
            <Button icon="add" label="New camera" onPress={createCamera} />
          </Placeholder>
        </PanelScroll>
      ) : (
        <>
          <PanelList items={cameras} renderRow={(camera) => <CameraRow camera={camera} />} />
          <PanelFooter>
            <Button kind="secondary" icon="add" label="New camera from here" onPress={createCamera} />
          </PanelFooter>
        </>
      )}
    </>
  );
}

function CameraRow({ camera }: { camera: SceneCamera }): ReactElement {
  const isActive = useSession((session) => session.activeCameraId === camera.id);
  const facts = [
    `${Math.round(camera.focalMm)} mm`,
    camera.hasKeys && 'Keyed',
    camera.restrictions && 'Rigged',
    camera.moved && 'Moved',
  ];
  return (
    <Row
      icon="videocam"
      tile={isActive ? 'amber' : 'gray'}
      label={camera.name}
      detail={facts.filter(Boolean).join(' · ')}
      isChecked={isActive}
      onPress={() => sendAndClose({ type: 'select-camera', id: camera.id })}
    >
      {isActive && camera.moved && (
        <Button kind="plain" label="Put back" onPress={() => sendAndClose({ type: 'restore-camera' })} />
      )}
    </Row>
  );
}
