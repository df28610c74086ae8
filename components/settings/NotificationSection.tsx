import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BellIcon, BellSlashIcon, PaperPlaneTiltIcon, SpeakerHighIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import type { NotificationPermission } from '@/services/notifier/notifier';
import type { StoreState } from '@/store/storeState';

function getPermissionState({
  permission,
  blockedKinds,
}: StoreState): NotificationPermission | 'partial' | 'unknown' {
  return permission === 'granted' && blockedKinds.length > 0 ? 'partial' : (permission ?? 'unknown');
}

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { enableNotifications, sendTestNudge, updateSettings } = useActions();
  const permission = useStoreState(getPermissionState);
  const sound = useStoreState((state) => state.settings.sound);

  const isGranted = permission === 'granted';

  async function sendAndReport(): Promise<void> {
    const outcome = await sendTestNudge();
    showToast({
      kind: outcome === 'sent' ? 'success' : 'warning',
      message: t(`settings.testNudgeOutcomes.${outcome}`),
    });
  }

  return (
    <Section title={t('settings.notificationsHeading')}>
      <ListCard>
        <ListRow
          glyph={isGranted ? BellIcon : BellSlashIcon}
          label={t('settings.permission')}
          value={t(`settings.permissionStates.${permission}`)}
          valueColor={isGranted ? 'secondaryText' : 'warning'}
          onPress={enableNotifications}
        />
        <SwitchRow
          glyph={SpeakerHighIcon}
          label={t('settings.sound')}
          isOn={sound}
          onChange={(isOn) => updateSettings({ sound: isOn })}
        />
        <ListRow
          glyph={PaperPlaneTiltIcon}
          label={t('settings.testNudge')}
          hasCaret={false}
          onPress={sendAndReport}
        />
      </ListCard>
    </Section>
  );
}
