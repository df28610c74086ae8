import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DownloadSimpleIcon, ExportIcon } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { CardExport } from '@/hooks/useCardExport';

/** Save and Share, under the outcome of the last export. */
export function ExportControls({
  outcome,
  pendingTarget,
  exportCard,
}: Omit<CardExport, 'onCardLoad'>): ReactElement {
  const { t } = useTranslation();
  return (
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
}
