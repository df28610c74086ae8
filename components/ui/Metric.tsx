import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import { Entrance } from './Entrance';
import { type Glyph, Icon } from './Icon';

interface MetricProps {
  glyph: Glyph;
  color: ColorName;
  value: string;
  label: string;
  testID?: string;
  /** Pops the value in, to show that it has just changed. */
  isHighlighted?: boolean;
  allowFontScaling?: boolean;
}

export function Metric({
  glyph,
  color,
  value,
  label,
  testID,
  isHighlighted,
  allowFontScaling,
}: MetricProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.metric}>
      <Entrance effect={isHighlighted ? 'pop' : 'none'} style={styles.value}>
        <Icon glyph={glyph} color={color} isFilled />
        <AppText variant="title" testID={testID} allowFontScaling={allowFontScaling} style={styles.number}>
          {value}
        </AppText>
      </Entrance>
      <AppText variant="caption" color="mutedText" allowFontScaling={allowFontScaling}>
        {label}
      </AppText>
    </View>
  );
}

export function MetricCard({ children }: { children: ReactNode }): ReactElement {
  const { isCompact } = useLayoutMetrics();
  return <Card style={[styles.card, isCompact && styles.compactCard]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  compactCard: { paddingHorizontal: SPACING.md },
  metric: { flexGrow: 1, alignItems: 'flex-start' },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  number: { flexShrink: 0 },
});
