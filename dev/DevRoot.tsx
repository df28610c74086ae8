import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { App } from '@/app/App';
import { LIGHT_PALETTE } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';

import { ControlPanel } from './controls/ControlPanel';
import { replaceStoredData } from './controls/devControls';
import { NotificationBanner } from './controls/NotificationBanner';
import type { DevServices } from './fakes/createDevServices';
import { setFailure } from './fakes/failures';
import type { PreviewOptions } from './previewOptions';
import type { ScenarioName } from './scenarios/scenarios';

/** Puts the simulated phone into the state that `options` describe. */
async function prepareLaunch(services: DevServices, options: PreviewOptions): Promise<void> {
  if (options.scenario !== undefined) await replaceStoredData(services, options.scenario, options.seed);
  const isFirstLaunch = (await services.storage.getAllKeys()).length === 0;
  services.notifier.permission = options.permission ?? (isFirstLaunch ? 'undetermined' : 'granted');
  if (options.fail !== undefined) setFailure(options.fail, true);
}

export function DevRoot({
  services,
  options,
}: {
  services: DevServices;
  options: PreviewOptions;
}): ReactElement {
  const [launchOptions, setLaunchOptions] = useState(options);
  const [preparedOptions, setPreparedOptions] = useState<PreviewOptions | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    void prepareLaunch(services, launchOptions).then(() => setPreparedOptions(launchOptions));
  }, [services, launchOptions]);

  function relaunchApp(scenario?: ScenarioName): void {
    setIsPanelOpen(false);
    setLaunchOptions({ ...options, scenario, fail: undefined });
  }

  return (
    <View style={styles.root}>
      {preparedOptions === launchOptions && <App services={services} />}
      <NotificationBanner services={services} />
      {options.controls !== 'hidden' && (
        <Pressable
          role="button"
          aria-label="Dev controls"
          hitSlop={12}
          onPress={() => setIsPanelOpen(true)}
          style={styles.handle}
        />
      )}
      {isPanelOpen && (
        <ControlPanel services={services} onRelaunch={relaunchApp} onClose={() => setIsPanelOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // It fits inside the screens' side padding.
  handle: {
    position: 'absolute',
    top: '40%',
    width: 8,
    height: 56,
    borderTopRightRadius: RADIUS.xs,
    borderBottomRightRadius: RADIUS.xs,
    backgroundColor: LIGHT_PALETTE.controlBorder,
    opacity: 0.35,
  },
});
