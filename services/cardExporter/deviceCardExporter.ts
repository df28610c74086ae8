import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { captureCardImage } from './captureCardImage';
import type { CardExporter } from './cardExporter';

/** The share sheet, the recipient and the photo library show this name. */
const CARD_FILE_NAME = 'Ahem-progress.png';

function getCardDirectory(): Directory {
  return new Directory(Paths.cache, 'cards');
}

export const deviceCardExporter: CardExporter = {
  async capture(view) {
    const dataUri = await captureCardImage(view);
    const file = new File(getCardDirectory(), CARD_FILE_NAME);
    file.create({ intermediates: true, overwrite: true });
    file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
    return file.uri;
  },
  share: (imageUri) => shareAsync(imageUri, { mimeType: 'image/png', UTI: 'public.png' }),
  async saveToPhotoLibrary(imageUri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    await Asset.create(imageUri);
    return 'saved';
  },
  async deleteTemporaryImages() {
    const directory = getCardDirectory();
    if (directory.exists) directory.delete();
  },
};
