import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RiseIn } from '@/components/ui/RiseIn';
import { Screen } from '@/components/ui/Screen';

const STEPS = [
  {
    title: 'Install the zip',
    text: 'Drag dollyhand-blender.zip into Blender’s window, without unzipping it. Before Blender 4.2, use Edit › Preferences › Add-ons › Install, and tick Dollyhand.',
  },
  {
    title: 'Press Start',
    text: 'In the 3D Viewport, press N, open the Dollyhand tab and press Start. If the firewall asks, allow private networks.',
  },
  {
    title: 'Scan the code',
    text: 'Put this phone on the same Wi-Fi as the computer, and tap Scan pairing code.',
  },
];

export function InstallHelpScreen(): ReactElement {
  return (
    <Screen hasBack title="Blender add-on">
      {STEPS.map(({ title, text }, index) => (
        <RiseIn key={title} index={index}>
          <Card isPadded>
            <AppText role="heading" variant="headline">
              <AppText variant="headline" tone="accent">{`${index + 1}.  `}</AppText>
              {title}
            </AppText>
            <AppText variant="subhead" tone="secondary">
              {text}
            </AppText>
          </Card>
        </RiseIn>
      ))}
    </Screen>
  );
}
