// react-native-android-widget calls components as plain functions, so React Compiler must not add hooks.
'use no memo';

import type { JSX, ReactNode } from 'react';
import { FlexWidget, type HexColor, type WidgetInfo } from 'react-native-android-widget';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { getWidgetColors, type WidgetColors } from '../widgetColors';
import type { WidgetContent } from '../widgetContent';
import { ANDROID_WIDGET_NAMES, HOME_URL } from '../widgetIdentifiers';
import { getGridLayout, WidgetGrid } from './WidgetGrid';
import { WidgetSummary } from './WidgetSummary';

const PADDING = 14;
const MIN_SUMMARY_WIDTH = 104;

interface WidgetContainerProps {
  accessibilityLabel: string;
  backgroundColor: HexColor;
  children: ReactNode;
}

function WidgetContainer({
  accessibilityLabel,
  backgroundColor,
  children,
}: WidgetContainerProps): JSX.Element {
  return (
    <FlexWidget
      accessibilityLabel={accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_URL }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: SPACING.sm,
        padding: PADDING,
        borderRadius: RADIUS.lg,
        backgroundColor,
      }}
    >
      {children}
    </FlexWidget>
  );
}

/** `width` and `height` are in dp and exclude the padding. */
interface LayoutProps {
  content: WidgetContent;
  colors: WidgetColors;
  width: number;
  height: number;
}

function SmallWidget(props: LayoutProps): JSX.Element {
  const { content, colors } = props;
  return (
    <WidgetContainer accessibilityLabel={content.accessibilityLabel} backgroundColor={colors.smallBackground}>
      <WidgetSummary {...props} characterAlignment="flex-end" />
    </WidgetContainer>
  );
}

function MediumWidget(props: LayoutProps): JSX.Element {
  const { content, colors, width, height } = props;
  const gridLayout = getGridLayout(content.weeks.length, width - SPACING.sm - MIN_SUMMARY_WIDTH, height);
  return (
    <WidgetContainer
      accessibilityLabel={content.gridAccessibilityLabel}
      backgroundColor={colors.mediumBackground}
    >
      <WidgetSummary
        {...props}
        width={width - SPACING.sm - gridLayout.width}
        characterAlignment="flex-start"
      />
      <WidgetGrid weeks={content.weeks} layout={gridLayout} colors={colors} />
    </WidgetContainer>
  );
}

export function renderAndroidWidget(
  content: WidgetContent,
  { widgetName, width, height }: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>,
): { light: JSX.Element; dark: JSX.Element } {
  const Layout = widgetName === ANDROID_WIDGET_NAMES.medium ? MediumWidget : SmallWidget;
  const size = { width: width - 2 * PADDING, height: height - 2 * PADDING };
  return {
    light: <Layout content={content} colors={getWidgetColors(LIGHT_PALETTE, content)} {...size} />,
    dark: <Layout content={content} colors={getWidgetColors(DARK_PALETTE, content)} {...size} />,
  };
}
