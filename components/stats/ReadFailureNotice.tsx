import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { SessionsRead } from '@/hooks/useSessions';

export interface ReadFailureProps {
  read: SessionsRead;
  message: string;
}

/** Shows `message` with Retry if `read` has failed, and nothing otherwise. */
export function ReadFailureNotice({ read, message }: ReadFailureProps): ReactElement | null {
  const { t } = useTranslation();

  async function retryRead(): Promise<void> {
    if (!(await read.retryRead())) showToast({ kind: 'error', message: t('stats.retryFailed') });
  }

  if (read.status === 'newerFormat')
    return <Notice kind="warning" message={t('storage.writeFailures.newerFormat')} />;
  if (read.status !== 'readFailed') return null;
  return <Notice kind="error" message={message} action={{ label: t('common.retry'), onPress: retryRead }} />;
}
