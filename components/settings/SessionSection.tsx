import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SunIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useActions, useStoreState } from '@/hooks/useAppStore';

import { DayStartRow } from './DayStartRow';

export function SessionSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const { dayStartHour, keepScreenOn } = useStoreState((state) => state.settings);
  return (
    <Section title={t('settings.sessionsHeading')}>
      <ListCard>
        <DayStartRow dayStartHour={dayStartHour} onChange={updateSettings} />
        <SwitchRow
          glyph={SunIcon}
          label={t('settings.keepScreenOn')}
          isOn={keepScreenOn}
          onChange={(isOn) => updateSettings({ keepScreenOn: isOn })}
        />
      </ListCard>
    </Section>
  );
}
