import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PlayIcon } from '@/components/ui/icons';
import { useActions } from '@/hooks/useAppStore';

export function StartNowButton(): ReactElement {
  const { t } = useTranslation();
  const { openSetupSheet } = useActions();
  return <Button label={t('common.startNow')} glyph={PlayIcon} isGlyphFilled onPress={openSetupSheet} />;
}
