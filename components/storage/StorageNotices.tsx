import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { CONTENT_WIDTH_LIMIT, SCREEN_PADDING, SPACING } from '@/theme/layout';

/** Shows storage problems above whichever screen is open, and takes over its top inset meanwhile. */
export function StorageNotices({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { retryWrites, dismissRecoveryNotice } = useActions();
  const hasWriteError = useStoreState((state) => state.hasWriteError);
  const hasRecoveryNotice = useStoreState((state) => state.hasRecoveryNotice);
  const hasNotice = hasWriteError || hasRecoveryNotice;

  return (
    <>
      {hasNotice && (
        <View style={[styles.notices, { paddingTop: insets.top + SPACING.sm }]}>
          {hasWriteError ? (
            <Notice
              kind="error"
              message={t('storage.writeFailed')}
              action={{ label: t('common.retry'), onPress: retryWrites }}
            />
          ) : (
            <Notice
              kind="warning"
              message={t('storage.recovered')}
              action={{ label: t('common.dismiss'), onPress: dismissRecoveryNotice }}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: CONTENT_WIDTH_LIMIT,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
});
