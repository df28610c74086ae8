import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseWhenCovered } from '@/hooks/useIsInView';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { useIsUnderSheet, useOverlay } from './overlays';
import type { TextFieldControls } from './TextField';
import { TouchGuard } from './TouchGuard';

interface DialogProps {
  title: string;
  message?: string;
  /** Replaces Cancel, where not confirming is the recommended choice. */
  preferredButton?: ReactElement;
  /** Also called for Android's Back. A tap outside does nothing, so it cannot discard typed text. */
  onCancel(): void;
  confirmButton: ReactElement;
  /** Focused once the dialog is shown. Earlier, Android raises no keyboard, because the window has no focus. */
  fieldRef?: RefObject<TextFieldControls | null>;
  children?: ReactNode;
}

/** A modal that is open for as long as it is mounted. Its buttons stay above the keyboard. */
export function Dialog({
  title,
  message,
  preferredButton,
  onCancel,
  confirmButton,
  fieldRef,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCovered = useIsUnderSheet(useOverlay(null));
  useCloseWhenCovered(onCancel);

  return (
    <Modal
      // A modal has its own window, above every sheet.
      visible={!isCovered}
      transparent
      onShow={() => fieldRef?.current?.focus()}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Card style={styles.dialog} onAccessibilityEscape={onCancel}>
            <ScrollView
              ref={scrollRef}
              // The keyboard shrinks the dialog, and a text field is its last item.
              onLayout={() => isKeyboardVisible && scrollRef.current?.scrollToEnd({ animated: false })}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.scrollArea}
              contentContainerStyle={styles.content}
            >
              <View style={styles.texts}>
                <AppText variant="heading" role="heading">
                  {title}
                </AppText>
                {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
              </View>
              {children}
            </ScrollView>
            {preferredButton === undefined ? (
              <ButtonRow>
                <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
                {confirmButton}
              </ButtonRow>
            ) : (
              <View style={styles.stackedButtons}>
                {confirmButton}
                {preferredButton}
              </View>
            )}
          </Card>
        </View>
      </KeyboardAvoidingView>
      <TouchGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.xl,
  },
  scrollArea: { flexGrow: 0 },
  content: { gap: SPACING.lg },
  texts: { gap: SPACING.xs },
  stackedButtons: { gap: SPACING.sm },
});
