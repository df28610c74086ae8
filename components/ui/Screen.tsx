import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { CONTENT_WIDTH_LIMIT, SCREEN_PADDING, SPACING } from '@/theme/layout';

import { EdgeFade } from './EdgeFade';

interface ScreenProps {
  /** Drawn behind everything, edge to edge. */
  backdrop?: ReactNode;
  /** Scrolls with the content, edge to edge and under the status bar. `color` is its background. */
  hero?: { color: string; content: ReactNode };
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Keeps the content and the footer above the keyboard. */
  hasTextField?: boolean;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of every screen: background, safe area, width limit, scrolling and keyboard avoidance. */
export function Screen(props: ScreenProps): ReactElement {
  const { backdrop, hero, header, footer, hasTextField, isScrollable = true, contentStyle, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  const [isScrolled, setIsScrolled] = useState(false);
  const padding = { paddingTop: hero ? 0 : insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };

  const body = (
    <>
      {header !== undefined && <View style={[styles.column, styles.header]}>{header}</View>}
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onScroll={hero && ((event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0))}
            scrollEventThrottle={32}
            contentContainerStyle={styles.scrollContent}
          >
            {hero?.content}
            {children !== undefined && <View style={[SCREEN_CONTENT_STYLE, contentStyle]}>{children}</View>}
          </ScrollView>
        ) : (
          children
        )}
        {backdrop === undefined && !hero && <EdgeFade edge="top" />}
        {hero && isScrolled && (
          <View
            testID="status-bar-cover"
            style={[styles.statusBarCover, { height: insets.top, backgroundColor: hero.color }]}
          />
        )}
        {backdrop === undefined && footer !== undefined && <EdgeFade edge="bottom" />}
      </View>
      {footer !== undefined && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </>
  );

  return (
    <View style={[styles.screen, padding, { backgroundColor: palette.background }]}>
      {backdrop !== undefined && (
        <View aria-hidden style={styles.backdrop}>
          {backdrop}
        </View>
      )}
      {hasTextField ? (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          {body}
        </KeyboardAvoidingView>
      ) : (
        body
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  statusBarCover: { position: 'absolute', left: 0, right: 0 },
  backdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH_LIMIT,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  header: { paddingTop: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, paddingVertical: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});

/** The content container style for a list that replaces the screen's scroll view. */
export const SCREEN_CONTENT_STYLE: StyleProp<ViewStyle> = [styles.column, styles.content];
