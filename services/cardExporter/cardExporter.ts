import type { View } from 'react-native';

export const CARD_WIDTH_PX = 1080;
export const CARD_HEIGHT_PX = 1350;

/** Each method rejects when the platform call fails. */
export interface CardExporter {
  /** Renders `view` to a temporary PNG of `CARD_WIDTH_PX` × `CARD_HEIGHT_PX` and returns its URI. */
  capture(view: View): Promise<string>;
  /** Opens the system share sheet. Resolves in the same way when the user cancels. */
  share(imageUri: string): Promise<void>;
  saveToPhotoLibrary(imageUri: string): Promise<'saved' | 'denied'>;
  deleteTemporaryImages(): Promise<void>;
}
