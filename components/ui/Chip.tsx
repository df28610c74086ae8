import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { PressTarget } from './PressTarget';

interface ChipProps {
  label: string;
  onPress(): void;
  glyph?: Glyph;
  /** A decoration before the label, for a chip without a `glyph`. */
  marker?: ReactNode;
  /** Makes the chip one option of a group. */
  isChecked?: boolean;
  /** Draws an action in the primary color. */
  isProminent?: boolean;
}

export function Chip({ label, onPress, glyph, marker, isChecked, isProminent }: ChipProps): ReactElement {
  const palette = usePalette();
  const isTinted = isChecked || isProminent;
  const backgroundColor = isTinted ? palette.primarySurface : palette.mutedSurface;
  const color = isTinted ? 'primary' : 'text';
  return (
    <PressTarget
      label={label}
      role={isChecked === undefined ? 'button' : 'radio'}
      isChecked={isChecked}
      onPress={onPress}
      size="small"
      layoutStyle={styles.touchArea}
      style={[styles.chip, { backgroundColor, borderColor: isChecked ? palette.primary : backgroundColor }]}
    >
      {marker}
      {glyph && <Icon glyph={glyph} color={color} size={ICON_SIZE.sm} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </PressTarget>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  touchArea: { maxWidth: '100%' },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
