import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, PixelRatio, StyleSheet, View } from 'react-native';

import { CardPreview } from '@/components/share/CardPreview';
import { ProgressCard } from '@/components/share/ProgressCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DownloadSimpleIcon, ExportIcon, XIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCardExport } from '@/hooks/useCardExport';
import { CARD_WIDTH_PX } from '@/services/cardExporter/cardExporter';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardRef = useRef<View>(null);
  const { outcome, pendingTarget, exportCard } = useCardExport(cardRef);

  const header = (
    <TitleBar title={t('share.title')}>
      <RoundButton
        kind="floating"
        glyph={XIcon}
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
    </TitleBar>
  );

  const footer = (
    <>
      {outcome !== null && (
        <Notice
          kind={outcome === 'saved' ? 'success' : 'error'}
          message={t(`share.outcomes.${outcome}`)}
          action={
            outcome === 'denied'
              ? { label: t('share.openSettings'), onPress: () => Linking.openSettings() }
              : undefined
          }
        />
      )}
      <ButtonRow>
        <Button
          kind="secondary"
          glyph={DownloadSimpleIcon}
          label={t('share.save')}
          isBusy={pendingTarget === 'save'}
          onPress={() => exportCard('save')}
        />
        <Button
          glyph={ExportIcon}
          label={t('share.share')}
          isBusy={pendingTarget === 'share'}
          onPress={() => exportCard('share')}
        />
      </ButtonRow>
    </>
  );

  return (
    <View style={styles.container}>
      {/* The captured copy has the image's size in pixels. The opaque screen covers it. */}
      <View style={styles.capturedCard}>
        <ProgressCard ref={cardRef} width={CARD_WIDTH_PX / PixelRatio.get()} />
      </View>
      <Screen header={header} footer={footer} contentStyle={styles.content}>
        <CardPreview />
        <AppText variant="detail" color="mutedText" isCentered>
          {t('share.privacy')}
        </AppText>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  capturedCard: { position: 'absolute' },
  content: { justifyContent: 'center' },
});
