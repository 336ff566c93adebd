import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { useSession } from '@/stores/session';
import { useTakes } from '@/stores/takes';
import { closePanel } from '@/stores/viewfinder';
import { Fixed } from '@/theme/palette';

import { PanelHeader, PanelList, PanelScroll } from './PanelLayout';
import { TakeDetails } from './TakeDetails';
import { TakeRow } from './TakeRow';

export function TakesPanel(): ReactElement {
  const hostId = useSession((session) => session.hostId);
  const takes = useTakes((state) => state.takes).filter((take) => take.hostId === hostId);
  const [openId, setOpenId] = useState<string | null>(null);
  const openTake = takes.find((take) => take.id === openId);

  // The list stays mounted beneath a take's details, so that it keeps its scroll position.
  return (
    <View style={styles.fill}>
      <View aria-hidden={openTake !== undefined} style={styles.fill}>
        <PanelHeader title="Takes" />
        {takes.length === 0 ? (
          <PanelScroll>
            <Placeholder
              icon="film-outline"
              headline="No takes yet"
              help="Every take that you record is listed here."
            >
              <Button label="Back to the shot" onPress={closePanel} />
            </Placeholder>
          </PanelScroll>
        ) : (
          <PanelList
            items={takes}
            renderRow={(take) => <TakeRow take={take} onPress={() => setOpenId(take.id)} />}
          />
        )}
      </View>
      {openTake && (
        <View style={styles.details}>
          <TakeDetails take={openTake} onBack={() => setOpenId(null)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  details: { position: 'absolute', inset: 0, backgroundColor: Fixed.black },
});
