import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BellSlashIcon } from '@/components/ui/icons';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { SheetControls } from '@/components/ui/overlays';
import { SectionNote } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { MUTE_DAY_COUNTS, type MuteDayCount } from '@/domain/nudges/mute';
import { addDays } from '@/domain/time/localDate';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePendingCommitment } from '@/hooks/useCommitment';

interface MuteSheetProps {
  /** Called when a length is chosen, before the sheet closes. */
  onMute?(): void;
  onClose(): void;
}

export function MuteSheet({ onMute, onClose }: MuteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { muteNudges } = useActions();
  const { formatCount, formatDate } = useFormatters();
  const today = useStoreState((state) => state.today);
  const commitment = usePendingCommitment();
  const sheetRef = useRef<SheetControls>(null);

  function selectLength(dayCount: MuteDayCount): void {
    muteNudges(dayCount);
    sheetRef.current?.close();
    onMute?.();
  }

  return (
    <Sheet ref={sheetRef} label={t('mute.title')} onClose={onClose}>
      <AppText variant="heading" role="heading">
        {t('mute.title')}
      </AppText>
      <AppText color="secondaryText">{t('mute.explanation')}</AppText>
      <ListCard>
        {MUTE_DAY_COUNTS.map((dayCount) => (
          <ListRow
            key={dayCount}
            glyph={BellSlashIcon}
            label={dayCount === 1 ? t('mute.restOfToday') : formatCount(dayCount, 'days')}
            value={t('mute.endDate', { date: formatDate(addDays(today, dayCount), 'short') })}
            hasCaret={false}
            onPress={() => selectLength(dayCount)}
          />
        ))}
      </ListCard>
      {commitment?.isDue === false && (
        <SectionNote text={t('mute.withdrawsCommitment', { time: commitment.time })} />
      )}
    </Sheet>
  );
}
