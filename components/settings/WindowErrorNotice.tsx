import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { findWindowError, type NudgeWindow } from '@/domain/nudges/nudgeWindow';

/** Says why `window` is rejected. Renders nothing for a valid one. */
export function WindowErrorNotice({ window }: { window: NudgeWindow }): ReactElement | null {
  const { t } = useTranslation();
  const error = findWindowError(window);
  if (error === null) return null;
  return <Notice kind="error" message={t(`schedule.windowErrors.${error}`)} />;
}
