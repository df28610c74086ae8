import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedPicker } from '@/components/ui/SegmentedPicker';
import { FREQUENCIES, type Frequency } from '@/domain/settings';
import { useFormatters } from '@/hooks/useAppStore';

const FREQUENCY_NAMES = { 2: 'quiet', 4: 'normal', 8: 'flood' } as const;

interface FrequencyPickerProps {
  value: Frequency;
  onChange(frequency: Frequency): void;
}

export function FrequencyPicker({ value, onChange }: FrequencyPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const options = FREQUENCIES.map((frequency) => ({
    value: frequency,
    title: t(`schedule.frequencyNames.${FREQUENCY_NAMES[frequency]}`),
    detail: t('schedule.frequencyCount', { number: formatNumber(frequency) }),
  }));
  return (
    <SegmentedPicker label={t('schedule.frequency')} options={options} value={value} onChange={onChange} />
  );
}
