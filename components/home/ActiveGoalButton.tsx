import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GoalDot } from '@/components/goals/GoalDot';
import { GoalPickerSheet } from '@/components/goals/GoalPickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CaretDownIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { useActiveGoal } from '@/hooks/useGoals';
import { ICON_SIZE, MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

export function ActiveGoalButton({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const goal = useActiveGoal();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PressTarget
        label={t('home.activeGoal', { title })}
        hint={t('home.activeGoalHint')}
        onPress={() => setIsPickerOpen(true)}
        layoutStyle={styles.touchArea}
        style={styles.button}
      >
        <GoalDot goal={goal} />
        <AppText variant="bodyStrong" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <Icon glyph={CaretDownIcon} color="mutedText" size={ICON_SIZE.sm} />
      </PressTarget>
      {isPickerOpen && <GoalPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexShrink: 1 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
