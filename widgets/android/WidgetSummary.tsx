'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import { SPACING } from '@/theme/layout';
import { FONT_FAMILIES } from '@/theme/typography';

import { PORTRAIT_IMAGES } from '../portraitImages';
import type { WidgetColors } from '../widgetColors';
import type { WidgetContent } from '../widgetContent';
import { buildCheckSvg, buildFlameSvg } from './iconSvg';

const HEADLINE_HEIGHT = 36;
const STATUS_LINE_HEIGHT = 21;
const FLAME_SIZE = 24;
const CHECK_SIZE = 14;
const PORTRAIT_BORDER_WIDTH = 3;
const MIN_CHARACTER_SIZE = 28;
/** A larger portrait looks blurred. */
const MAX_CHARACTER_SIZE = 72;

interface IconTextProps {
  text: string;
  lineCount: number;
  style: TextWidgetStyle;
  icon: { svg: string; size: number } | null;
  width: number;
  height: number;
}

/** Android shrinks text to fit only inside a view of a fixed size. */
function IconText({ text, lineCount, style, icon, width, height }: IconTextProps): JSX.Element {
  const textWidth = icon === null ? width : width - icon.size - SPACING.xs;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: SPACING.xs }}>
      {icon !== null && <SvgWidget svg={icon.svg} style={{ width: icon.size, height: icon.size }} />}
      <TextWidget
        text={text}
        maxLines={lineCount}
        style={{ ...style, width: textWidth, height, adjustsFontSizeToFit: true }}
      />
    </FlexWidget>
  );
}

interface PortraitProps {
  content: WidgetContent;
  colors: WidgetColors;
  size: number;
}

function Portrait({ content: { characterId, mood }, colors, size }: PortraitProps): JSX.Element {
  const imageSize = size - 2 * PORTRAIT_BORDER_WIDTH;
  return (
    <FlexWidget
      style={{
        padding: PORTRAIT_BORDER_WIDTH,
        borderRadius: size / 2,
        backgroundColor: colors.portraitBorder,
      }}
    >
      <ImageWidget
        image={PORTRAIT_IMAGES[characterId][mood]}
        imageWidth={imageSize}
        imageHeight={imageSize}
      />
    </FlexWidget>
  );
}

interface WidgetSummaryProps {
  content: WidgetContent;
  colors: WidgetColors;
  width: number;
  height: number;
  characterAlignment: 'flex-start' | 'flex-end';
}

/** The streak and today's status, with the character in the space that remains below them. */
export function WidgetSummary(props: WidgetSummaryProps): JSX.Element {
  const { content, colors, width, height, characterAlignment } = props;
  const statusHeight = content.statusLineCount * STATUS_LINE_HEIGHT;
  const remainingHeight = height - HEADLINE_HEIGHT - statusHeight;
  const characterSize = Math.min(remainingHeight, width, MAX_CHARACTER_SIZE);
  return (
    <FlexWidget style={{ width, height }}>
      <IconText
        text={content.headline}
        lineCount={1}
        style={{ fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 28, color: colors.headline }}
        icon={content.status === 'setup' ? null : { svg: buildFlameSvg(colors.flame), size: FLAME_SIZE }}
        width={width}
        height={HEADLINE_HEIGHT}
      />
      <IconText
        text={content.statusText}
        lineCount={content.statusLineCount}
        style={{ fontFamily: FONT_FAMILIES.bodyMedium, fontSize: 13, color: colors.status }}
        icon={content.status === 'done' ? { svg: buildCheckSvg(colors.status), size: CHECK_SIZE } : null}
        width={width}
        height={statusHeight}
      />
      {characterSize >= MIN_CHARACTER_SIZE && (
        <FlexWidget
          style={{
            width,
            height: remainingHeight,
            alignItems: characterAlignment,
            justifyContent: 'flex-end',
          }}
        >
          <Portrait content={content} size={characterSize} colors={colors} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
