import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface OptionTileProps extends Pick<PressTargetProps, 'label' | 'hint' | 'onPress'> {
  title: string;
  detail: string;
  isSelected: boolean;
}

/** One of a few choices in an `OptionTileRow`. */
export function OptionTile({ title, detail, ...props }: OptionTileProps): ReactElement {
  const palette = usePalette();
  const { isLargeText } = useLayoutMetrics();
  const colors = props.isSelected
    ? { backgroundColor: palette.primarySurface, borderColor: palette.primary }
    : { backgroundColor: palette.mutedSurface, borderColor: palette.mutedSurface };
  return (
    <PressTarget
      {...props}
      size="small"
      layoutStyle={isLargeText ? styles.wideArea : styles.area}
      style={[styles.tile, colors]}
    >
      <AppText variant="heading" color={props.isSelected ? 'primary' : 'text'}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    </PressTarget>
  );
}

export function OptionTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  area: { flex: 1 },
  wideArea: { flexGrow: 1 },
  tile: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.sm,
  },
});
