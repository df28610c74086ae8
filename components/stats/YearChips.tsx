import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useFormatters } from '@/hooks/useAppStore';
import { CARD_PADDING, SPACING } from '@/theme/layout';

/** As many as fill a phone. */
const INITIAL_CHIP_COUNT = 5;

interface YearChipsProps {
  firstYear: number;
  lastYear: number;
  selectedYear: number;
  onSelect(year: number): void;
}

export function YearChips({ firstYear, lastYear, selectedYear, onSelect }: YearChipsProps): ReactElement {
  const { formatDate } = useFormatters();
  const yearCount = lastYear - firstYear + 1;
  const chipCount = useDeferredValue(yearCount, Math.min(yearCount, INITIAL_CHIP_COUNT));
  const years = Array.from({ length: chipCount }, (_, yearIndex) => lastYear - yearIndex);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {years.map((year) => (
        <Chip
          key={year}
          label={formatDate(`${year}-01-01`, 'year')}
          isChecked={year === selectedYear}
          onPress={() => onSelect(year)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -CARD_PADDING },
  content: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING },
});
