import { Image, type ImageProps } from 'expo-image';
import { type ComponentProps, type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Layer } from '@/theme/art';

import { ART_IMAGE_PROPS } from './artImageProps';
import { projectFrame, type Viewport } from './sceneLayout';

/** Resolves the image's animatable ref, which Reanimated's CSS animations do themselves only on a phone. */
function AnimatableImage({ ref, ...props }: ImageProps & { ref?: Ref<unknown> }): ReactElement {
  const imageRef = useRef<Image>(null);
  useImperativeHandle(ref, () => imageRef.current?.getAnimatableRef(), []);
  return <Image {...props} ref={imageRef} />;
}

const AnimatedImage = Animated.createAnimatedComponent(AnimatableImage);

export type LayerStyle = ComponentProps<typeof AnimatedImage>['style'];

interface LayerImageProps {
  layer: Layer;
  viewport: Viewport;
  style?: LayerStyle;
  /** Also called if the image fails to load, so that nothing waits for it indefinitely. */
  onDisplay?(): void;
}

export function LayerImage({ layer, viewport, style, onDisplay }: LayerImageProps): ReactElement {
  return (
    <AnimatedImage
      {...ART_IMAGE_PROPS}
      source={layer.source}
      contentFit="fill"
      // Layers are close to their displayed size, so a resized copy would only delay them.
      allowDownscaling={false}
      onDisplay={onDisplay}
      onError={onDisplay}
      style={[styles.layer, projectFrame(layer.frame, viewport), style]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
