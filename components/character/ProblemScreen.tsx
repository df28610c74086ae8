import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { CharacterMessage } from './CharacterMessage';

interface ProblemScreenProps {
  title: string;
  message: string;
  /** The buttons that lead out of the problem. */
  children: ReactNode;
}

export function ProblemScreen({ title, message, children }: ProblemScreenProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen footer={children} contentStyle={styles.content}>
      <CharacterMessage mood="disappointed" title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
