import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { RADIUS } from '@/theme/layout';

import { Entrance } from './Entrance';
import { Notice, type NoticeProps } from './Notice';

export const TOAST_DURATION_MS = 4000;

/** Keeps the toast above a screen's pinned buttons and the tab bar. */
const BOTTOM_OFFSET = 190;

type ToastContent = Pick<NoticeProps, 'kind' | 'message'>;

const toastStore = createStore(() => ({ content: null as ToastContent | null, shownCount: 0 }));

/** Shows the result of an action for `TOAST_DURATION_MS`, in place of the previous one. */
export function showToast(content: ToastContent): void {
  toastStore.setState(({ shownCount }) => ({ content, shownCount: shownCount + 1 }));
}

function hideToast(): void {
  toastStore.setState({ content: null });
}

export function Toast(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { content, shownCount } = useStore(toastStore);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (content === null) return;
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  if (content === null) return null;
  return (
    <Entrance
      key={shownCount}
      effect="fade"
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Notice {...content} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    width: '86%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: RADIUS.sm,
    boxShadow: '0 6px 24px #00000040',
    pointerEvents: 'none',
  },
});
