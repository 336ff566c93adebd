import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useHostSetup } from '@/hooks/use-host-setup';
import { runScript, useScriptRuns } from '@/stores/scripts';
import { Fixed } from '@/theme/palette';

import { Capsule } from './Capsule';
import { CapsuleButton } from './CapsuleButton';
import { CapsuleStrip } from './CapsuleStrip';

export function ScriptTray(): ReactElement {
  const scripts = useHostSetup((setup) => setup.scripts);
  const runs = useScriptRuns((state) => state.runs);
  if (scripts.length === 0) {
    return (
      <Capsule style={styles.hint}>
        <AppText variant="caption" tone="secondary">
          {"Add scripts from the plug-in's config."}
        </AppText>
      </Capsule>
    );
  }

  return (
    <CapsuleStrip>
      {scripts.map((script) => {
        const isRunning = runs.some((run) => run.script.id === script.id);
        const indicator = (
          <View style={styles.indicator}>
            {isRunning ? (
              <ActivityIndicator color={Fixed.white} />
            ) : (
              <Icon name="flash" size={16} color={script.color} />
            )}
          </View>
        );
        return (
          <CapsuleButton
            key={script.id}
            text={script.label}
            leading={indicator}
            aria-busy={isRunning}
            onPress={() => !isRunning && runScript(script)}
          />
        );
      })}
    </CapsuleStrip>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center' },
  indicator: { width: 18, alignItems: 'center' },
});
