import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/domain/time/localDate';
import type { NotificationPermission, NotificationRequest } from '@/services/notifier/notifier';
import { SPACING } from '@/theme/layout';

import type { DevServices } from '../fakes/createDevServices';
import { FAILURE_NAMES, failureStore, setFailure } from '../fakes/failures';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/scenarios';
import { applyInBackground } from './devControls';

const CLOCK_STEPS_MINUTES = {
  '+5 min': 5,
  '+25 min': 25,
  '+1 hour': 60,
  '+1 day': MINUTES_PER_DAY,
  '−1 day': -MINUTES_PER_DAY,
};
const TIME_ZONES = ['America/New_York', 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland'];

interface ControlPanelProps {
  services: DevServices;
  /** Kills the app and launches it again, on `scenario` if there is one. */
  onRelaunch(scenario?: ScenarioName): void;
  onClose(): void;
}

function ChipSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <ChipGroup>{children}</ChipGroup>
    </Section>
  );
}

export function ControlPanel({ services, onRelaunch, onClose }: ControlPanelProps): ReactElement {
  const { clock, notifier } = services;
  const failures = useStore(failureStore);
  const [now] = useState(() => clock.getNow());
  const [pendingRequests, setPendingRequests] = useState<NotificationRequest[]>([]);
  const formatInstant = (instant: Date): string =>
    instant.toLocaleString('en-US', { timeZone: clock.timeZone, dateStyle: 'medium', timeStyle: 'short' });

  useEffect(() => void notifier.listPending().then(setPendingRequests), [notifier]);

  function setPermission(permission: NotificationPermission): void {
    applyInBackground(services, () => Object.assign(notifier, { permission }));
    onClose();
  }

  function setTimeZone(timeZone: string): void {
    devControls.setTimeZone(timeZone);
    onClose();
  }

  function setNow(instant: Date): void {
    devControls.setNow(instant.toISOString());
    onClose();
  }

  return (
    <Card style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <ChipSection title={`${formatInstant(now)}, ${clock.timeZone}`}>
          {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minutes]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => setNow(new Date(clock.getNow().getTime() + minutes * MS_PER_MINUTE))}
            />
          ))}
          {TIME_ZONES.map((timeZone) => (
            <Chip key={timeZone} label={timeZone} onPress={() => setTimeZone(timeZone)} />
          ))}
        </ChipSection>
        <ChipSection title="Relaunch">
          <Chip isProminent label="Same data" onPress={() => onRelaunch()} />
          {SCENARIO_NAMES.map((name) => (
            <Chip key={name} label={name} onPress={() => onRelaunch(name)} />
          ))}
        </ChipSection>
        <ChipSection title="Notification permission">
          {(['granted', 'denied', 'undetermined'] as const).map((permission) => (
            <Chip
              key={permission}
              label={permission}
              isChecked={notifier.permission === permission}
              onPress={() => setPermission(permission)}
            />
          ))}
        </ChipSection>
        <ChipSection title="Failures">
          {FAILURE_NAMES.map((name) => (
            <Chip
              key={name}
              label={name}
              isChecked={failures[name] === true}
              onPress={() => setFailure(name, !failures[name])}
            />
          ))}
        </ChipSection>
        <Section title={`Pending notifications: ${pendingRequests.length}`}>
          {pendingRequests[0] && (
            <Chip
              isProminent
              label="Jump to the next one"
              onPress={() => setNow(new Date(pendingRequests[0]?.fireAt ?? now))}
            />
          )}
          {pendingRequests.map(({ id, fireAt, body }) => (
            <AppText key={id} variant="detail">
              {formatInstant(new Date(fireAt))}: {body}
            </AppText>
          ))}
        </Section>
      </ScrollView>
      <Button kind="secondary" label="Close controls" onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 52,
    bottom: 40,
    left: SPACING.sm,
    width: '94%',
    maxWidth: 400,
    gap: SPACING.sm,
  },
  content: { gap: SPACING.sm },
});
