import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { APPEARANCES } from '@/domain/settings';
import { useActions, useStoreState } from '@/hooks/useAppStore';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const appearance = useStoreState((state) => state.settings.appearance);
  const options = APPEARANCES.map((value) => ({ value, title: t(`settings.appearances.${value}`) }));
  return (
    <Section title={t('settings.appearanceHeading')}>
      <SegmentedPicker
        label={t('settings.appearanceHeading')}
        options={options}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
    </Section>
  );
}
