import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { useActions, useStateReader, useStoreState } from '@/hooks/useAppStore';
import { CONTENT_WIDTH_LIMIT, SCREEN_PADDING, SPACING } from '@/theme/layout';

/** Shows storage problems above whichever screen is open. */
export function StorageNotices({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { retryWrites, dismissRecoveryNotice } = useActions();
  const readState = useStateReader();
  const writeFailure = useStoreState((state) => state.writeFailure);
  const corruptRecordNames = useStoreState((state) => state.corruptRecordNames);
  const hasNotice = writeFailure !== null || corruptRecordNames.length > 0;

  async function retryAndReport(): Promise<void> {
    await retryWrites();
    if (readState().writeFailure !== null) showToast({ kind: 'error', message: t('common.retryFailed') });
  }

  return (
    <>
      {hasNotice && (
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.notices, { marginTop: insets.top + SPACING.sm }]}
        >
          {writeFailure !== null ? (
            <Notice
              kind="error"
              message={t(`storage.writeFailures.${writeFailure}`)}
              action={
                writeFailure === 'writeFailed'
                  ? { label: t('common.retry'), onPress: retryAndReport }
                  : undefined
              }
            />
          ) : (
            <Notice
              kind="warning"
              message={corruptRecordNames.map((name) => t(`storage.recovered.${name}`)).join(' ')}
              action={{ label: t('common.dismiss'), onPress: dismissRecoveryNotice }}
            />
          )}
        </ScrollView>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  // The height limit keeps the screen below usable at the largest text size.
  notices: {
    flexGrow: 0,
    maxHeight: '25%',
    width: '100%',
    maxWidth: CONTENT_WIDTH_LIMIT,
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
});
