import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, CARD_PADDING } from '@/theme/layout';

import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, rowIndex) => (
        <View key={isValidElement(row) ? row.key : rowIndex}>
          {rowIndex > 0 && <View style={[styles.divider, { backgroundColor: palette.border }]} />}
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  divider: { height: BORDER_WIDTH, marginHorizontal: CARD_PADDING },
});
