import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { CheckIcon } from '@/components/ui/icons';
import type { GridLevel } from '@/domain/progress/grid';
import { ICON_SIZE } from '@/theme/layout';

/** A check mark in a color that contrasts with a cell of `level`. */
export function CellCheck({ level }: { level: GridLevel }): ReactElement {
  return <Icon glyph={CheckIcon} color={level > 2 ? 'onPrimary' : 'text'} size={ICON_SIZE.sm} />;
}
