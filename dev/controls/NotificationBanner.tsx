import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { PressTarget } from '@/components/ui/PressTarget';
import { i18n } from '@/locales/i18n';
import type { NotificationRequest, NotificationResponse } from '@/services/notifier/notifier';
import { SPACING } from '@/theme/layout';

import type { DevServices } from '../fakes/createDevServices';

const POLL_INTERVAL_MS = 500;
const VISIBLE_DURATION_MS = 8000;

/** Delivers the fake notifier's due requests, and shows a new nudge as the system would. */
export function NotificationBanner({
  services: { notifier, clock },
}: {
  services: DevServices;
}): ReactElement | null {
  const [nudge, setNudge] = useState<NotificationRequest | null>(null);

  useEffect(() => {
    const interval = setInterval(() => {
      const now = clock.getNow();
      notifier.advanceTo(now);
      const isRecentNudge = ({ kind, fireAt }: NotificationRequest): boolean =>
        kind === 'nudge' && Math.abs(now.getTime() - Date.parse(fireAt)) < VISIBLE_DURATION_MS;
      setNudge(notifier.delivered.filter(isRecentNudge).at(-1) ?? null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [notifier, clock]);

  if (nudge === null) return null;
  const respond = (action: NotificationResponse['action']): void => {
    notifier.respond(nudge, action);
    setNudge(null);
  };

  return (
    <Card style={styles.banner}>
      <PressTarget label={`Notification from ${nudge.title}`} onPress={() => respond('open')}>
        <AppText variant="label">{nudge.title}</AppText>
        <AppText variant="detail">{nudge.body}</AppText>
      </PressTarget>
      <ChipGroup>
        <Chip
          isProminent
          label={i18n.t(
            nudge.isSessionPaused ? 'notifications.resumeAction' : 'notifications.quickStartAction',
          )}
          onPress={() => respond('quickStart')}
        />
        <Chip label={i18n.t('commitment.notNow')} onPress={() => respond('postpone')} />
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 52,
    width: '94%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    boxShadow: '0 8px 32px #00000040',
  },
});
