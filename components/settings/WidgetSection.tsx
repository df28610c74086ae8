import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { ART_IMAGE_PROPS } from '@/components/scene/artImageProps';
import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { LockSimpleIcon, SquaresFourIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { useCharacterColors } from '@/hooks/useCharacter';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/layout';

const PREVIEWS = [
  { source: require('@/assets/widgets/small-preview.png'), aspectRatio: 1 },
  { source: require('@/assets/widgets/medium-preview.png'), aspectRatio: 338 / 160 },
];

function Instruction({ glyph, title, text }: { glyph: Glyph; title: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon glyph={glyph} color="primary" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="secondaryText">
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function WidgetSection(): ReactElement {
  const { t } = useTranslation();
  const { wall } = useCharacterColors();
  const isAndroid = Platform.OS === 'android';
  return (
    <Section title={t('settings.widgetsHeading')}>
      <ListCard>
        <View
          accessible
          role="img"
          aria-label={t('settings.widgetPreviews')}
          style={[styles.previews, { backgroundColor: wall }]}
        >
          {PREVIEWS.map(({ source, aspectRatio }) => (
            <Image
              key={aspectRatio}
              {...ART_IMAGE_PROPS}
              source={source}
              style={{ flex: aspectRatio, aspectRatio }}
            />
          ))}
        </View>
        <Instruction
          glyph={SquaresFourIcon}
          title={t('settings.widgetHomeTitle')}
          text={isAndroid ? t('settings.widgetHomeAndroid') : t('settings.widgetHomeIos')}
        />
        {!isAndroid && (
          <Instruction
            glyph={LockSimpleIcon}
            title={t('settings.widgetLockTitle')}
            text={t('settings.widgetLockIos')}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: CARD_PADDING },
  texts: { flex: 1 },
  previews: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    margin: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
  },
});
