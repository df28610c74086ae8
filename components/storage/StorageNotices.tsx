import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { ScreenOffsetContext } from '@/components/ui/screenOffsetContext';
import { useActions, useStoreState } from '@/hooks/useAppStore';
import { CONTENT_WIDTH_LIMIT, SCREEN_PADDING, SPACING } from '@/theme/layout';

/** Shows storage problems above whichever screen is open. */
export function StorageNotices({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { retryWrites, dismissRecoveryNotice } = useActions();
  const hasWriteError = useStoreState((state) => state.hasWriteError);
  const hasRecoveryNotice = useStoreState((state) => state.hasRecoveryNotice);
  const [noticeBottom, setNoticeBottom] = useState(0);
  const hasNotice = hasWriteError || hasRecoveryNotice;

  return (
    <>
      {hasNotice && (
        <ScrollView
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent: { layout } }) => setNoticeBottom(layout.y + layout.height)}
          style={[styles.notices, { marginTop: insets.top + SPACING.sm }]}
        >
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
        </ScrollView>
      )}
      <ScreenOffsetContext value={hasNotice ? noticeBottom : 0}>{children}</ScreenOffsetContext>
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
    paddingHorizontal: SCREEN_PADDING,
  },
});
