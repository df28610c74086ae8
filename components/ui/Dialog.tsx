import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SCREEN_PADDING, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message?: string;
  /** Replaces the secondary Cancel with a primary button, where cancelling is the recommended choice. */
  preferredCancelLabel?: string;
  /** Also called for Android's Back. A tap outside does nothing, so it cannot discard typed text. */
  onCancel(): void;
  confirmButton: ReactElement;
  children?: ReactNode;
}

/** A modal that is open for as long as it is mounted. Its buttons stay above the keyboard. */
export function Dialog({
  title,
  message,
  preferredCancelLabel,
  onCancel,
  confirmButton,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  const isKeyboardVisible = useIsKeyboardVisible();
  const [scrollHeight, setScrollHeight] = useState(0);

  // The keyboard shrinks the dialog: before it is visible on iOS, and after on Android. A text field is last.
  useEffect(() => {
    if (isKeyboardVisible) scrollRef.current?.scrollToEnd();
  }, [isKeyboardVisible, scrollHeight]);

  return (
    <Modal
      transparent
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
              onLayout={(event) => setScrollHeight(event.nativeEvent.layout.height)}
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
            <ButtonRow>
              <Button
                kind={preferredCancelLabel ? 'primary' : 'secondary'}
                label={preferredCancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
              {confirmButton}
            </ButtonRow>
          </Card>
        </View>
      </KeyboardAvoidingView>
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
});
