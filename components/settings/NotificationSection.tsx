import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BellIcon, BellSlashIcon, PaperPlaneTiltIcon, SpeakerHighIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useActions, useStoreState } from '@/hooks/useAppStore';

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { enableNotifications, sendTestNudge, updateSettings } = useActions();
  const permission = useStoreState((state) => state.permission ?? 'undetermined');
  const sound = useStoreState((state) => state.settings.sound);
  const [testOutcome, setTestOutcome] = useState<'sent' | 'denied' | 'failed' | null>(null);
  const isGranted = permission === 'granted';
  const isOutcomeCurrent = (testOutcome === 'denied') !== isGranted;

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
          onPress={() => sendTestNudge().then(setTestOutcome)}
        />
      </ListCard>
      {testOutcome !== null && isOutcomeCurrent && (
        <Notice
          kind={testOutcome === 'sent' ? 'success' : 'warning'}
          message={t(`settings.testNudgeOutcomes.${testOutcome}`)}
        />
      )}
    </Section>
  );
}
