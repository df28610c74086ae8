import type { View } from 'react-native';

import type { CardExporter } from '@/services/cardExporter/cardExporter';

export class FakeCardExporter implements CardExporter {
  temporaryUris: string[] = [];
  readonly sharedUris: string[] = [];
  readonly savedUris: string[] = [];
  shouldFailCapture = false;
  shouldFailExport = false;
  isPhotoPermissionDenied = false;

  constructor(
    private readonly renderImage: (view: View) => Promise<string> = async () => 'file:///cache/card.png',
  ) {}

  async capture(view: View): Promise<string> {
    if (this.shouldFailCapture) throw new Error('capture failed: shouldFailCapture is true');
    const imageUri = await this.renderImage(view);
    this.temporaryUris.push(imageUri);
    return imageUri;
  }

  async share(imageUri: string): Promise<void> {
    if (this.shouldFailExport) throw new Error('share failed: shouldFailExport is true');
    this.sharedUris.push(imageUri);
  }

  async saveToPhotoLibrary(imageUri: string): Promise<'saved' | 'denied'> {
    if (this.shouldFailExport) throw new Error('saveToPhotoLibrary failed: shouldFailExport is true');
    if (this.isPhotoPermissionDenied) return 'denied';
    this.savedUris.push(imageUri);
    return 'saved';
  }

  async deleteTemporaryImages(): Promise<void> {
    this.temporaryUris = [];
  }
}
