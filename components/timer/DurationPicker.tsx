import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MinusIcon, PlusIcon } from '@/components/ui/icons';
import { OptionTile, OptionTileRow } from '@/components/ui/OptionTile';
import { StepperButton } from '@/components/ui/StepperButton';
import { DURATION_STEP_MINUTES, isValidDuration, PRESET_DURATIONS_MINUTES } from '@/domain/sessions/session';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters, useServices } from '@/hooks/useAppStore';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/layout';

interface DurationPickerProps {
  plannedMin: number;
  onChange(plannedMin: number): void;
}

export function DurationPicker({ plannedMin, onChange }: DurationPickerProps): ReactElement {
  const { t } = useTranslation();

  const { feedback } = useServices();
  const { formatCount, formatNumber } = useFormatters();
  const shorterMinutes = plannedMin - DURATION_STEP_MINUTES;
  const longerMinutes = plannedMin + DURATION_STEP_MINUTES;

  useChangeAnnouncement(formatCount(plannedMin, 'minutes'));

  function selectDuration(durationMinutes: number): void {
    feedback.playHaptic('selection');
    onChange(durationMinutes);
  }

  function renderPreset(presetMinutes: number): ReactElement {
    return (
      <OptionTile
        key={presetMinutes}
        label={formatCount(presetMinutes, 'minutes')}
        title={formatNumber(presetMinutes)}
        detail={t('setup.minuteUnit')}
        isSelected={presetMinutes === plannedMin}
        onPress={() => selectDuration(presetMinutes)}
      />
    );
  }

  return (
    <>
      <OptionTileRow>{PRESET_DURATIONS_MINUTES.map(renderPreset)}</OptionTileRow>
      <Card style={styles.custom}>
        <AppText variant="label">{t('setup.custom')}</AppText>
        <View style={styles.stepper}>
          <StepperButton
            glyph={MinusIcon}
            label={t('setup.decrease')}
            isDisabled={!isValidDuration(shorterMinutes)}
            onPress={() => selectDuration(shorterMinutes)}
          />
          <AppText variant="subheading" isCentered style={styles.value}>
            {formatCount(plannedMin, 'shortMinutes')}
          </AppText>
          <StepperButton
            glyph={PlusIcon}
            label={t('setup.increase')}
            isDisabled={!isValidDuration(longerMinutes)}
            onPress={() => selectDuration(longerMinutes)}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  custom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: CARD_PADDING,
    borderRadius: RADIUS.sm,
  },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  value: { minWidth: 76 },
});
