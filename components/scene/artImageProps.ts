import type { ImageProps } from 'expo-image';

/** The expo-image props for decorative, bundled art in a box of the image's own proportions. */
export const ART_IMAGE_PROPS = {
  accessibilityLabel: '',
  cachePolicy: 'memory',
  // With `fill`, Android does not downsample, and a small badge would have jagged edges.
  contentFit: 'contain',
  loading: 'eager',
  draggable: false,
} as const satisfies ImageProps;
