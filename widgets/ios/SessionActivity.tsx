import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  resizable,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { JSX } from 'react';

import type { SessionActivityProps } from './sessionActivityProps';

/** The Live Activity of a session or a break. It runs under the same restrictions as `StreakWidget`. */
export function SessionActivity(
  props: SessionActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const state = environment.isStale ? props.finishedState : props.activeState;
  const time = state.time;
  const timerInterval =
    time.kind === 'countdown' ? { lower: new Date(time.startMs), upper: new Date(time.endMs) } : undefined;

  function renderSymbol(size: number): JSX.Element {
    const modifiers = [accessibilityLabel(state.title)];
    return <Image systemName={state.symbolName} size={size} color={state.color} modifiers={modifiers} />;
  }

  function renderTime(size: number): JSX.Element {
    // Countdown text takes all the width that it is offered, so it gets a fixed frame.
    const modifiers = [
      font({ size, weight: 'semibold', design: 'rounded' }),
      monospacedDigit(),
      foregroundStyle(state.color),
      lineLimit(1),
      minimumScaleFactor(0.7),
      multilineTextAlignment('trailing'),
      frame({ width: size * (props.showsHours ? 3.6 : 3), alignment: 'trailing' }),
    ];
    return time.kind === 'countdown' ? (
      <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />
    ) : (
      <Text modifiers={modifiers}>{time.text}</Text>
    );
  }

  function renderText(text: string, size: number, weight: 'bold' | 'medium', color: string): JSX.Element {
    const modifiers = [
      font({ size, weight, design: 'rounded' }),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.8),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderDescription(): JSX.Element {
    return (
      <VStack alignment="leading" spacing={2} modifiers={[accessibilityElement('combine')]}>
        {renderText(state.title, 18, 'bold', props.colors.title)}
        {renderText(state.detail, 14, 'medium', props.colors.detail)}
      </VStack>
    );
  }

  function renderProgress(): JSX.Element {
    const modifiers = [progressViewStyle('linear'), labelsHidden(), tint(state.color), accessibilityHidden()];
    return time.kind === 'countdown' ? (
      <ProgressView timerInterval={timerInterval} countsDown={false} modifiers={modifiers} />
    ) : (
      <ProgressView value={time.elapsedFraction} modifiers={modifiers} />
    );
  }

  const backgroundTint = activityBackgroundTint(props.colors.background);
  return {
    banner: (
      <VStack spacing={10} modifiers={[padding({ all: 14 }), backgroundTint]}>
        <HStack spacing={8}>
          <Image
            uiImage={state.characterImageUri}
            modifiers={[resizable(), frame({ width: 52, height: 52 }), accessibilityHidden()]}
          />
          {renderDescription()}
          <Spacer minLength={0} />
          {renderTime(34)}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[padding({ all: 10 }), backgroundTint]}>
        {renderSymbol(22)}
        <Spacer minLength={0} />
        {renderTime(28)}
      </HStack>
    ),
    compactLeading: renderSymbol(15),
    compactTrailing: renderTime(15),
    minimal: renderSymbol(15),
    expandedBottom: (
      <VStack spacing={10} modifiers={[padding({ horizontal: 8, bottom: 6 })]}>
        <HStack spacing={10}>
          {renderSymbol(28)}
          {renderDescription()}
          <Spacer minLength={0} />
          {renderTime(34)}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
  };
}
