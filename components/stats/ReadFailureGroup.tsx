import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { SessionsRead } from '@/hooks/useSessions';
import { SPACING } from '@/theme/layout';

import { ReadFailureNotice, type ReadFailureProps } from './ReadFailureNotice';

const FailedReadsContext = createContext<Dispatch<SetStateAction<SessionsRead[]>>>(() => {});

/** Shows one notice above `children` for all their `ReadFailureNote`s. Its Retry repeats every failed read. */
export function ReadFailureGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useLayoutMetrics();
  const [failedReads, setFailedReads] = useState<SessionsRead[]>([]);
  const [firstRead] = failedReads;

  async function retryRead(): Promise<boolean> {
    const results = await Promise.all(failedReads.map((read) => read.retryRead()));
    return results.every(Boolean);
  }

  return (
    <FailedReadsContext value={setFailedReads}>
      {firstRead !== undefined && (
        <View style={[styles.notice, { width: contentWidth }]}>
          <ReadFailureNotice read={{ ...firstRead, retryRead }} message={t('stats.readFailed')} />
        </View>
      )}
      {children}
    </FailedReadsContext>
  );
}

/** If `read` has failed, reports it to the enclosing group and shows `message` in place of the missing data. */
export function ReadFailureNote({ read, message }: ReadFailureProps): ReactElement | null {
  const setFailedReads = useContext(FailedReadsContext);
  const hasFailed = read.status !== 'ready' && read.status !== 'loading';

  useEffect(() => {
    if (!hasFailed) return;
    setFailedReads((reads) => [...reads, read]);
    return () => setFailedReads((reads) => reads.filter((otherRead) => otherRead !== read));
  }, [hasFailed, read, setFailedReads]);

  if (!hasFailed) return null;
  return (
    <AppText variant="detail" color="mutedText">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', paddingVertical: SPACING.sm },
});
