import { Directory, File, Paths } from 'expo-file-system';
import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceCardExporter } from '../deviceCardExporter';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = {} as View;

function setCapturedBytes(bytes: number[]) {
  jest.mocked(captureRef).mockResolvedValue(`data:image/png;base64,${Buffer.from(bytes).toString('base64')}`);
}

function setPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  setCapturedBytes([137, 80, 78, 71]);
});

describe('capture', () => {
  it('writes the captured bytes to a file named after the app', async () => {
    const imageUri = await deviceCardExporter.capture(view);

    expect(imageUri).toMatch(/^file:\/\/.*\/Ahem-progress\.png$/);
    expect([...(await new File(imageUri).bytes())]).toEqual([137, 80, 78, 71]);
  });

  it.each([2, 2.625, 3])('requests 1080 × 1350 pixels at the pixel ratio %d', async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const pixelsPerUnit = Platform.OS === 'ios' ? pixelRatio : 1;

    await deviceCardExporter.capture(view);

    const { width, height } = jest.mocked(captureRef).mock.calls[0]![1]!;
    expect(width! * pixelsPerUnit).toBeCloseTo(1080);
    expect(height! * pixelsPerUnit).toBeCloseTo(1350);
  });

  it('overwrites the previous image', async () => {
    await deviceCardExporter.capture(view);
    setCapturedBytes([1, 2]);

    const imageUri = await deviceCardExporter.capture(view);

    expect([...(await new File(imageUri).bytes())]).toEqual([1, 2]);
  });

  it('rejects without writing a file when the view cannot be captured', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot view'));

    await expect(deviceCardExporter.capture(view)).rejects.toThrow('Failed to snapshot view');
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('share', () => {
  it('shares the file as a PNG', async () => {
    await deviceCardExporter.share('file:///card.png');

    expect(shareAsync).toHaveBeenCalledWith('file:///card.png', { mimeType: 'image/png', UTI: 'public.png' });
  });
});

describe('saveToPhotoLibrary', () => {
  it('saves the image with write-only permission', async () => {
    setPermission(true);

    expect(await deviceCardExporter.saveToPhotoLibrary('file:///card.png')).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith('file:///card.png');
  });

  it('saves nothing when permission is denied', async () => {
    setPermission(false);

    expect(await deviceCardExporter.saveToPhotoLibrary('file:///card.png')).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  it('rejects when the photo library fails', async () => {
    setPermission(true);
    jest.mocked(Asset.create).mockRejectedValueOnce(new Error('No space left'));

    await expect(deviceCardExporter.saveToPhotoLibrary('file:///card.png')).rejects.toThrow('No space left');
  });
});

describe('deleteTemporaryImages', () => {
  it('deletes the captured image', async () => {
    const imageUri = await deviceCardExporter.capture(view);

    await deviceCardExporter.deleteTemporaryImages();

    expect(new File(imageUri).exists).toBe(false);
  });

  it('deletes an image of an earlier launch', async () => {
    const oldImage = new File(new Directory(Paths.cache, 'cards'), 'Ahem-progress.png');
    oldImage.create({ intermediates: true });

    await deviceCardExporter.deleteTemporaryImages();

    expect(oldImage.exists).toBe(false);
  });

  it('keeps the other cache files when no image exists', async () => {
    const otherFile = new File(Paths.cache, 'font.ttf');
    otherFile.create();

    await deviceCardExporter.deleteTemporaryImages();

    expect(otherFile.exists).toBe(true);
  });
});
