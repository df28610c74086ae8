import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { RADIUS, SPACING } from '@/theme/layout';
import { MAX_FONT_SCALES, TEXT_STYLES } from '@/theme/typography';

import { AppText } from './AppText';

export type TextFieldControls = TextInput;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextFieldControls>;
  label: string;
  /** Short text opposite the label, such as a character count. */
  detail?: string;
  error?: string | null;
}

export function TextField({ label, detail, error = null, ...inputProps }: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? palette.primary : palette.controlBorder;
  const borderColor = error === null ? restingBorderColor : palette.error;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labels} aria-hidden>
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={error === null ? 'mutedText' : 'error'}>
            {detail}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bodyStrong}
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.text, backgroundColor: palette.card, borderColor }]}
      />
      {error !== null && (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  input: {
    // A line height would push a single-line input's text off center on iOS.
    fontFamily: TEXT_STYLES.bodyStrong.fontFamily,
    fontSize: TEXT_STYLES.bodyStrong.fontSize,
    includeFontPadding: false,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.sm,
  },
});
