import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { PlusIcon } from '@/components/ui/icons';
import { Section } from '@/components/ui/Section';

export function GoalSuggestions({ onSelect }: { onSelect(title: string): void }): ReactElement {
  const { t } = useTranslation();
  const titles = Object.values(t('goals.suggestions', { returnObjects: true }));
  return (
    <Section title={t('goals.suggestionsHeading')}>
      <ChipGroup>
        {titles.map((title) => (
          <Chip key={title} glyph={PlusIcon} label={title} onPress={() => onSelect(title)} />
        ))}
      </ChipGroup>
    </Section>
  );
}
