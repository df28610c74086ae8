import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { ICON_SIZE, RADIUS } from '@/theme/layout';

import { Icon } from './Icon';
import { CheckIcon } from './icons';

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const palette = usePalette();
  const colors = isChecked
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { borderColor: palette.controlBorder };
  return (
    <View style={[styles.mark, colors]}>
      {isChecked && <Icon glyph={CheckIcon} color="onPrimary" size={14} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: ICON_SIZE.lg,
    height: ICON_SIZE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
