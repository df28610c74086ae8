import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CharacterPortrait } from '@/components/scene/CharacterPortrait';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CaretRightIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import type { LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { useCharacterColors } from '@/hooks/useCharacter';
import { ICON_SIZE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

/** Opens the weekly review of the week of `weekStart`. */
export function ReviewLink({ weekStart, label }: { weekStart: LocalDate; label: string }): ReactElement {
  const navigation = useNavigation();
  const characterId = useStoreState((state) => state.settings.characterId);
  const { wall } = useCharacterColors();
  return (
    <PressTarget
      label={label}
      onPress={() => navigation.navigate('Share', { weekStart })}
      style={[styles.link, { backgroundColor: wall }]}
    >
      <CharacterPortrait characterId={characterId} mood="watching" size={MIN_TOUCH_SIZE} />
      <AppText variant="smallHeading" style={styles.label}>
        {label}
      </AppText>
      <Icon glyph={CaretRightIcon} color="secondaryText" size={ICON_SIZE.sm} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.sm,
  },
  label: { flex: 1 },
});
