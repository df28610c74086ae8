import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ChartBarIcon, GearSixIcon, HouseIcon, TargetIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, CONTENT_WIDTH_LIMIT, ICON_SIZE, SPACING } from '@/theme/layout';

const TABS = [
  { routeName: 'Home', textKey: 'tabs.home', glyph: HouseIcon },
  { routeName: 'Stats', textKey: 'tabs.stats', glyph: ChartBarIcon },
  { routeName: 'Goals', textKey: 'tabs.goals', glyph: TargetIcon },
  { routeName: 'Settings', textKey: 'tabs.settings', glyph: GearSixIcon },
] as const;

/** iOS has no trait for a tab, so VoiceOver would not present one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: palette.card,
    borderColor: palette.border,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, textKey, glyph }) => {
          const isSelected = state.routeNames[state.index] === routeName;
          const color = isSelected ? 'primary' : 'mutedText';
          return (
            <PressTarget
              key={routeName}
              role={TAB_ROLE}
              label={t(textKey)}
              isSelected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              size="small"
              layoutStyle={styles.tabArea}
              style={styles.tab}
            >
              <Icon glyph={glyph} color={color} size={ICON_SIZE.lg} isFilled={isSelected} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {t(textKey)}
              </AppText>
            </PressTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: BORDER_WIDTH },
  tabs: { width: '100%', maxWidth: CONTENT_WIDTH_LIMIT, alignSelf: 'center', flexDirection: 'row' },
  tabArea: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
