import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { computeHash } from '@/domain/hash';
import { BRAND_COLORS } from '@/theme/colors';
import { DURATION_MS } from '@/theme/motion';

const PIECE_COUNT = 48;
const BURST_DURATION_MS = 1400;

interface PieceProps {
  pieceIndex: number;
  radiusX: number;
  radiusY: number;
  progress: SharedValue<number>;
}

function Piece({ pieceIndex, radiusX, radiusY, progress }: PieceProps): ReactElement {
  const getFraction = (property: string): number => (computeHash(pieceIndex, property) % 1000) / 1000;
  const angle = (2 * Math.PI * (pieceIndex + getFraction('angle'))) / PIECE_COUNT;
  const distance = 0.6 + 0.4 * getFraction('distance');
  const endX = Math.cos(angle) * distance * radiusX;
  const endY = Math.sin(angle) * distance * radiusY;
  const endDegrees = 720 * getFraction('rotation');
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 4, 1),
    transform: [
      { translateX: endX * progress.get() },
      { translateY: endY * progress.get() },
      { rotate: `${endDegrees * progress.get()}deg` },
    ],
  }));
  const appearance = {
    width: 7 + 11 * getFraction('length'),
    backgroundColor: BRAND_COLORS.confetti[pieceIndex % BRAND_COLORS.confetti.length],
  };
  return <Animated.View style={[styles.piece, appearance, animatedStyle]} />;
}

/** Bursts from the center of its parent into an ellipse. With reduced motion the pieces appear at rest. */
export function Confetti({ radiusX, radiusY }: Pick<PieceProps, 'radiusX' | 'radiusY'>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const burst = withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.exp) });
    progress.set(withDelay(DURATION_MS.normal, burst));
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PIECE_COUNT }, (_, pieceIndex) => (
        <Piece
          key={pieceIndex}
          pieceIndex={pieceIndex}
          radiusX={radiusX}
          radiusY={radiusY}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', height: 8, borderRadius: 3 },
});
