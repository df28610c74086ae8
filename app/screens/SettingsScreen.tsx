import Constants from 'expo-constants';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { CharacterSection } from '@/components/settings/CharacterSection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { NudgeSection } from '@/components/settings/NudgeSection';
import { SessionSection } from '@/components/settings/SessionSection';
import { WidgetSection } from '@/components/settings/WidgetSection';
import { EraseDialog } from '@/components/storage/EraseDialog';
import { AppText } from '@/components/ui/AppText';
import { TrashIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section, SectionNote } from '@/components/ui/Section';
import { TitleBar } from '@/components/ui/TitleBar';
import { SPACING } from '@/theme/layout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  // The sections below the fold mount after the first frame.
  const isFirstFrameDone = useDeferredValue(true, false);
  const { name = '', version = '' } = Constants.expoConfig ?? {};

  return (
    <Screen header={<TitleBar title={t('tabs.settings')} />} contentStyle={styles.content}>
      <CharacterSection />
      <NudgeSection />
      <NotificationSection />
      {isFirstFrameDone && (
        <>
          <SessionSection />
          <AppearanceSection />
          <WidgetSection />
          <Section title={t('settings.dataHeading')}>
            <ListCard>
              <ListRow
                glyph={TrashIcon}
                label={t('erase.title')}
                isDestructive
                onPress={() => setIsConfirmingErase(true)}
              />
            </ListCard>
            <SectionNote text={t('settings.dataNote', { context: Platform.OS })} />
          </Section>
          <AppText variant="caption" color="mutedText" isCentered style={styles.version}>
            {t('settings.version', { name, version })}
          </AppText>
        </>
      )}
      {isConfirmingErase && <EraseDialog onClose={() => setIsConfirmingErase(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  version: { paddingVertical: SPACING.md },
});
