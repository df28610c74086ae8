import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_HEIGHT_PX, CARD_WIDTH_PX } from './cardExporter';

/**
 * Renders `view` to a PNG of `CARD_WIDTH_PX` × `CARD_HEIGHT_PX` and returns it as a base64 data URI.
 * `view` needs `collapsable={false}` and an opaque background.
 */
export async function captureCardImage(view: View): Promise<string> {
  // view-shot takes the size in points on iOS and in pixels elsewhere.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    // `tmpfile` picks its own name and directory, so a later launch could not find the file to delete it.
    result: 'data-uri',
    width: CARD_WIDTH_PX / pixelsPerUnit,
    height: CARD_HEIGHT_PX / pixelsPerUnit,
  });
}
