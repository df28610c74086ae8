import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/character/ErrorScreen';
import { Button } from '@/components/ui/Button';

/** The store lives outside the error boundary, so a running timer continues behind this screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.recover')} onPress={resetErrorBoundary} />
    </ErrorScreen>
  );
}
