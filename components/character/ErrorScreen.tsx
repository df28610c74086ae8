import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useTouchGuard } from '@/components/ui/TouchGuard';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CharacterMessage } from './CharacterMessage';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** Recovery actions. */
  children: ReactNode;
}

export function ErrorScreen({ title, message, children }: ErrorScreenProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  useTouchGuard();
  return (
    <Screen footer={children} contentStyle={styles.content}>
      <CharacterMessage mood="disappointed" motion="calm" title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
