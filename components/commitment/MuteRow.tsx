import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BellIcon, BellSlashIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { useActions, useFormatters } from '@/hooks/useAppStore';
import { useMuteEndDate } from '@/hooks/useCommitment';

import { MuteSheet } from './MuteSheet';

/** Opens the mute's lengths, or ends a mute. `onChange` follows either change. */
export function MuteRow({ onChange }: { onChange?(): void }): ReactElement {
  const { t } = useTranslation();
  const { unmuteNudges } = useActions();
  const { formatDate } = useFormatters();
  const muteEndDate = useMuteEndDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function endMute(): void {
    unmuteNudges();
    onChange?.();
  }

  return (
    <>
      {muteEndDate === null ? (
        <ListRow
          glyph={BellSlashIcon}
          label={t('mute.title')}
          value={t('mute.prompt')}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <ListRow
          glyph={BellIcon}
          label={t('mute.end')}
          value={t('mute.until', { date: formatDate(muteEndDate, 'short') })}
          valueColor="warning"
          hasCaret={false}
          onPress={endMute}
        />
      )}
      {isSheetOpen && <MuteSheet onMute={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
