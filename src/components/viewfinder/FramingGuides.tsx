import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useHostSetup } from '@/hooks/use-host-setup';
import { Fixed } from '@/theme/palette';
import { buildGuidePaths } from '@/utils/framing-guides';
import type { Extent } from '@/utils/geometry';

import { HorizonGauge } from './HorizonGauge';

export function FramingGuides({ frame }: { frame: Extent }): ReactElement {
  const tools = useHostSetup((setup) => setup.tools);
  const { mask, lines } = buildGuidePaths(frame, tools);
  return (
    <View style={styles.guides}>
      {(mask !== '' || lines !== '') && (
        <Svg {...frame} style={StyleSheet.absoluteFill}>
          <Path d={mask} fill={Fixed.mask} fillRule="evenodd" />
          <Path d={lines} fill="none" stroke={Fixed.scrim} strokeWidth={2} />
          <Path d={lines} fill="none" stroke={Fixed.guide} strokeWidth={1} />
        </Svg>
      )}
      {tools.horizonGauge && <HorizonGauge />}
    </View>
  );
}

const styles = StyleSheet.create({
  guides: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
