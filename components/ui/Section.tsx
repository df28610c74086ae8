import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="label" color="mutedText" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

/** A remark under a section's card. */
export function SectionNote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" color="mutedText" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  note: { paddingHorizontal: SPACING.xs },
});
