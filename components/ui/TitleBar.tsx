import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

export function TitleBar({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
