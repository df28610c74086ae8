import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { LockSimpleIcon, SquaresFourIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import { CARD_PADDING, SPACING } from '@/theme/layout';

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
  const isAndroid = Platform.OS === 'android';
  return (
    <Section title={t('settings.widgetsHeading')}>
      <ListCard>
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
});
