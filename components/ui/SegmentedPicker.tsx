import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { AppText } from './AppText';
import { GlassFill } from './GlassFill';
import { PressTarget } from './PressTarget';

interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly { value: Value; title: string; detail?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactElement {
  const palette = usePalette();
  const { isLargeText } = useLayoutMetrics();
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.normal;
  const length = `${100 / options.length}%` as const;
  const offset =
    `${(100 * options.findIndex((option) => option.value === value)) / options.length}%` as const;
  const indicatorFrame = isLargeText
    ? ({ top: offset, height: length, width: '100%' } as const)
    : ({ left: offset, width: length, height: '100%' } as const);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.mutedSurface }]}
    >
      <View style={!isLargeText && styles.row}>
        <Animated.View
          style={[
            styles.indicator,
            indicatorFrame,
            { transitionProperty: ['left', 'top'], transitionDuration },
          ]}
        >
          <GlassFill borderRadius={RADIUS.md - SPACING.xs} />
        </Animated.View>
        {options.map((option) => (
          <PressTarget
            key={option.title}
            role="radio"
            label={option.detail ? `${option.title}, ${option.detail}` : option.title}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
            size="small"
            layoutStyle={!isLargeText && styles.segmentArea}
            style={styles.segment}
          >
            <AppText variant="subheading" color={option.value === value ? 'primary' : 'text'}>
              {option.title}
            </AppText>
            {option.detail !== undefined && (
              <AppText variant="caption" color="secondaryText">
                {option.detail}
              </AppText>
            )}
          </PressTarget>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADIUS.md },
  row: { flexDirection: 'row' },
  indicator: { position: 'absolute' },
  segmentArea: { flex: 1 },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
});
