import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CharacterMessage } from '@/components/character/CharacterMessage';

/** The character over the text of an empty state. It moves only while its screen has focus. */
export function EmptyMessage(props: { title: string; message: string }): ReactElement {
  return <CharacterMessage {...props} mood="nagging" motion={useIsFocused() ? 'full' : 'none'} />;
}
