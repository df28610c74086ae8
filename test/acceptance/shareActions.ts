import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { settleApp } from './renderedApp';
import { pressButton } from './userActions';

/** Jest loads no image, so this reports them as displayed. */
export async function displayImages(images = screen.UNSAFE_getAllByType(Image)) {
  act(() => images.forEach((image) => image.props.onDisplay?.()));
  await settleApp();
}

export async function exportCard(buttonName: 'Share' | 'Save image') {
  await pressButton(buttonName);
  await displayImages();
}
