import type { ReactElement } from 'react';

import { CharacterMessage } from '@/components/character/CharacterMessage';
import { useIsInView } from '@/hooks/useIsInView';

/** The character over the text of an empty state. It moves only while its screen has focus. */
export function EmptyMessage(props: { title: string; message: string }): ReactElement {
  return <CharacterMessage {...props} mood="nagging" motion={useIsInView() ? 'full' : 'none'} />;
}
