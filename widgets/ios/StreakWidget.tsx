import { HStack, Image, Label, RoundedRectangle, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  opacity,
  padding,
  resizable,
  strokeBorder,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { StreakWidgetProps } from './streakWidgetProps';

/**
 * The layout of every iOS widget family. The `widget` directive turns this function into a string that runs
 * in the widget extension, so it can use only its arguments and `@expo/ui`. Spread syntax and array
 * destructuring compile to helpers that are missing there, and backslash escapes are not preserved.
 * WidgetKit's placeholder has empty props.
 */
export function StreakWidget(
  storedProps: StreakWidgetProps | { url?: undefined },
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  if (storedProps.url === undefined) {
    const placeholderBackground = containerBackground({ type: 'hierarchical', style: 'quinary' }, 'widget');
    return <Image systemName="flame.fill" modifiers={[placeholderBackground]} />;
  }

  const props = storedProps;
  // Outside full color mode the system removes the background and replaces the colors.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const colors = isFullColor && environment.colorScheme === 'light' ? props.lightColors : props.darkColors;
  const showsStreak = props.status !== 'setup';
  // Without color, an outline stands for the grey flame.
  const flameSymbol = isFullColor || props.status === 'done' ? 'flame.fill' : 'flame';

  function renderText(
    text: string,
    size: number,
    weight: 'bold' | 'medium',
    color: string,
    lineCount = 1,
  ): JSX.Element {
    const modifiers = [
      font({ size, weight, design: 'rounded' }),
      foregroundStyle(color),
      lineLimit(lineCount),
      minimumScaleFactor(0.6),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderSummary(): JSX.Element {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
        <HStack spacing={4}>
          {showsStreak && <Image systemName={flameSymbol} size={22} color={colors.flame} />}
          {renderText(props.headline, 28, 'bold', colors.headline)}
        </HStack>
        <HStack spacing={4}>
          {props.status === 'done' && (
            <Image systemName="checkmark.circle.fill" size={13} color={colors.status} />
          )}
          {renderText(props.statusText, 13, 'medium', colors.status, props.statusLineCount)}
        </HStack>
      </VStack>
    );
  }

  function renderSummaryAndCharacter(characterAlignment: 'bottomLeading' | 'bottomTrailing'): JSX.Element {
    const characterModifiers = [
      resizable(),
      widgetAccentedRenderingMode('desaturated'),
      aspectRatio({ contentMode: 'fit' }),
      strokeBorder({ content: colors.portraitBorder, style: { lineWidth: 3 }, shape: 'circle' }),
      // A larger portrait looks blurred.
      frame({ maxWidth: 72, maxHeight: 72 }),
      frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: characterAlignment }),
    ];
    return (
      <VStack alignment="leading" spacing={0}>
        {renderSummary()}
        <Image uiImage={props.characterImageUri} modifiers={characterModifiers} />
      </VStack>
    );
  }

  function renderCell(level: number, isToday: boolean, key: number): JSX.Element {
    const cornerRadius = 6;
    // Opacity is the only difference between cells that a tinted home screen keeps.
    const modifiers = isFullColor
      ? [foregroundStyle(colors.gridLevels[level] ?? colors.headline)]
      : [foregroundStyle(colors.headline), opacity(0.15 + (0.85 * level) / 4)];
    if (isToday) {
      modifiers.push(
        strokeBorder({
          content: colors.accent,
          style: { lineWidth: 2 },
          shape: 'roundedRectangle',
          cornerRadius,
        }),
      );
    }
    return <RoundedRectangle key={key} cornerRadius={cornerRadius} modifiers={modifiers} />;
  }

  function renderGrid(): JSX.Element {
    return (
      <VStack spacing={4} modifiers={[aspectRatio({ ratio: 7 / 5, contentMode: 'fit' }), layoutPriority(1)]}>
        {props.weeks.map((levels, weekIndex) => (
          <HStack key={weekIndex} spacing={4}>
            {levels.map((level, dayIndex) => {
              const isToday = weekIndex === props.weeks.length - 1 && dayIndex === levels.length - 1;
              return renderCell(level, isToday, dayIndex);
            })}
          </HStack>
        ))}
      </VStack>
    );
  }

  function buildRootModifiers(label: string, backgroundColor: string): ReturnType<typeof frame>[] {
    return [
      containerBackground(backgroundColor, 'widget'),
      widgetURL(props.url),
      accessibilityElement('ignore'),
      accessibilityLabel(label),
    ];
  }

  function renderHomeScreen(children: JSX.Element[], label: string, backgroundColor: string): JSX.Element {
    // iOS 16 has neither content margins nor container backgrounds.
    const ios16Modifiers =
      environment.widgetContentMargins === undefined
        ? [padding({ all: 16 }), background(backgroundColor)]
        : [];
    return (
      <HStack spacing={12} modifiers={ios16Modifiers.concat(buildRootModifiers(label, backgroundColor))}>
        {children}
      </HStack>
    );
  }

  switch (environment.widgetFamily) {
    case 'accessoryInline':
      return (
        <Label
          title={props.inlineText}
          systemImage={flameSymbol}
          modifiers={buildRootModifiers(props.accessibilityLabel, 'clear')}
        />
      );
    case 'accessoryRectangular':
      return (
        <VStack
          alignment="leading"
          spacing={1}
          modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })].concat(
            buildRootModifiers(props.accessibilityLabel, 'clear'),
          )}
        >
          <HStack spacing={4}>
            {showsStreak && <Image systemName={flameSymbol} size={15} color={colors.headline} />}
            {renderText(props.title, 17, 'bold', colors.headline)}
          </HStack>
          {renderText(props.statusText, 14, 'medium', colors.headline, props.statusLineCount)}
        </VStack>
      );
    case 'systemMedium':
      return renderHomeScreen(
        [renderSummaryAndCharacter('bottomLeading'), renderGrid()],
        props.gridAccessibilityLabel,
        colors.mediumBackground,
      );
    default:
      return renderHomeScreen(
        [renderSummaryAndCharacter('bottomTrailing')],
        props.accessibilityLabel,
        colors.smallBackground,
      );
  }
}
