import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownScreen } from '@/components/timer/CountdownScreen';
import { NextSessionButton } from '@/components/timer/NextSessionButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { buildRemark } from '@/domain/characters/remark';
import type { Break } from '@/domain/sessions/breaks';
import { hasReachedEnd } from '@/domain/sessions/session';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useScript } from '@/hooks/useCharacter';
import { useTodayMinutes } from '@/hooks/useProgress';

export function BreakScreen({ activeBreak }: { activeBreak: Break }): ReactElement {
  const { t } = useTranslation();
  const { endBreak } = useActions();
  const { formatDuration } = useFormatters();
  const todayMinutes = useTodayMinutes();
  const isOver = useStoreState((state) => hasReachedEnd(activeBreak, state.now));
  const remark = buildRemark(useScript(), isOver ? 'breakOver' : 'break');

  useAndroidBack(endBreak);
  useAnnouncement(isOver ? t('break.over') : null);

  return (
    <CountdownScreen
      title={isOver ? t('break.over') : t('break.title')}
      subtitle={
        todayMinutes === 0
          ? t('break.noSessionToday')
          : t('break.todayTotal', { duration: formatDuration(todayMinutes) })
      }
      remark={remark}
      interval={activeBreak}
      footer={
        <ButtonRow>
          <Button kind="plain" label={t('break.goHome')} onPress={endBreak} />
          <NextSessionButton kind={isOver ? 'primary' : 'secondary'} />
        </ButtonRow>
      }
    />
  );
}
