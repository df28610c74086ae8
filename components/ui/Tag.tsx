import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
    <AppText
      variant="tag"
      color={color}
      allowFontScaling={!hasFixedSize}
      style={[styles.tag, { backgroundColor }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
