import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { type ColorName, LIGHT_PALETTE } from '@/theme/colors';
import { CARD_PADDING, ICON_SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { CaretRightIcon } from './icons';
import { PressTarget } from './PressTarget';
import { RadioMark } from './RadioMark';

interface ListRowProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
  value?: string;
  valueColor?: ColorName;
  isDestructive?: boolean;
  /** False for a row that acts at once and opens nothing. */
  hasCaret?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    glyph,
    label,
    onPress,
    value,
    valueColor = 'secondaryText',
    isDestructive,
    hasCaret = true,
  } = props;
  return (
    <PressTarget
      label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon glyph={glyph} color={isDestructive ? 'error' : 'primary'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {value !== undefined && <AppText color={valueColor}>{value}</AppText>}
      </View>
      {hasCaret && <Icon glyph={CaretRightIcon} color="mutedText" size={ICON_SIZE.sm} />}
    </PressTarget>
  );
}

interface SwitchRowProps {
  glyph: Glyph;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ glyph, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} color="primary" />
      <AppText variant="bodyStrong" style={styles.texts} aria-hidden>
        {label}
      </AppText>
      <Switch
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: palette.controlBorder, true: palette.primary }}
        thumbColor={LIGHT_PALETTE.card}
      />
    </View>
  );
}

interface RadioRowProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function RadioRow(props: RadioRowProps): ReactElement {
  return (
    <PressTarget {...props} role="radio" style={[styles.row, styles.radioRow]}>
      <AppText variant="bodyStrong" color={props.isChecked ? 'primary' : 'text'} style={styles.texts}>
        {props.label}
      </AppText>
      <RadioMark isChecked={props.isChecked} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  radioRow: { minHeight: 48 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
