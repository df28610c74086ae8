import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

interface TagProps {
  text: string;
  color: ColorName;
  backgroundColor: string;
  /** Ignores the system text size. */
  hasFixedSize?: boolean;
}

/** A short label in a pill. It is not a control. */
export function Tag({ text, color, backgroundColor, hasFixedSize }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <AppText variant="tag" color={color} allowFontScaling={!hasFixedSize}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
