import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCloseWhenCovered } from '@/hooks/useIsInView';

import { type SheetContent, useOverlay } from './overlays';

/** A bottom sheet that is open for as long as it is mounted. `OverlayHost` draws it. */
export function Sheet(content: SheetContent): null {
  useOverlay(content);
  useCloseWhenCovered(content.onClose);
  // Back can come before the first layout, when the library ignores a request to close.
  useAndroidBack(content.onClose);
  return null;
}
