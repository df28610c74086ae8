import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import type { NotificationKind } from '@/domain/nudges/notificationPlan';
import { useActions, useStateReader, useStoreState } from '@/hooks/useAppStore';
import { type DeliveryStatus, getDeliveryStatus } from '@/store/deliveryStatus';

interface DeliveryNoticeProps {
  kind: NotificationKind;
  /** A status without a message shows no notice. */
  messages: Partial<Record<DeliveryStatus, string>>;
}

/** Says that notifications of `kind` will not come, and offers the fix. */
export function DeliveryNotice({ kind, messages }: DeliveryNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { enableNotifications, retrySynchronization } = useActions();
  const readState = useStateReader();
  const status = useStoreState((state) => getDeliveryStatus(state, kind));
  const message = messages[status];

  async function retryAndReport(): Promise<void> {
    await retrySynchronization();
    if (getDeliveryStatus(readState(), kind) === status)
      showToast({ kind: 'error', message: t('common.retryFailed') });
  }

  if (message === undefined) return null;
  const action =
    status === 'off'
      ? { label: t('common.turnOn'), onPress: enableNotifications }
      : { label: t('common.retry'), onPress: retryAndReport };
  return <Notice kind="warning" message={message} action={action} />;
}
