import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion, withSequence } from 'react-native-reanimated';

import { PaletteContext } from '@/hooks/usePalette';
import type { Layer } from '@/theme/art';
import { DARK_PALETTE } from '@/theme/colors';
import { SCENES } from '@/theme/generated/scenes';

import { CharacterScene, type CharacterSceneProps } from '../CharacterScene';
import { LayerImage } from '../LayerImage';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    useReducedMotion: jest.fn(),
    withSequence: jest.fn(actual.withSequence),
  };
});

const MAX_VIEW_COUNT = 15;
const HIDDEN = { includeHiddenElements: true };
const { rooms, poses, propsByRank } = SCENES.default;

function buildScene(props: Partial<CharacterSceneProps> = {}) {
  return (
    <CharacterScene
      characterId="default"
      mood="nagging"
      rankIndex={6}
      width={390}
      height={290}
      motion="full"
      {...props}
    />
  );
}

function countHostViews(): number {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').length;
}

function listLayers(matchesStyle: (style: Record<string, unknown>) => boolean = () => true): Layer[] {
  return screen
    .UNSAFE_getAllByType(LayerImage)
    .filter((node) => matchesStyle(StyleSheet.flatten(node.props.style)))
    .map((node) => node.props.layer);
}

function listVisibleLayers(): Layer[] {
  return listLayers((style) => style.opacity !== 0);
}

function listAnimatedLayers(): Layer[] {
  return listLayers((style) => 'animationName' in style);
}

function displayImages(images = screen.UNSAFE_getAllByType(Image)): void {
  for (const image of images) fireEvent(image, 'display');
}

function advanceTimers(): void {
  act(() => jest.advanceTimersByTime(3000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.mocked(withSequence).mockClear();
});

describe('content', () => {
  it('is hidden from screen readers', () => {
    render(buildScene());

    expect(screen.getByTestId('character-scene', HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByTestId('character-scene')).toBeNull();
  });

  it('has no props at rank 0', () => {
    render(buildScene({ rankIndex: 0 }));

    expect(listLayers()).toEqual([
      rooms.light.backdrop,
      rooms.light.fixtures,
      poses.nagging.figure,
      poses.nagging.accent,
    ]);
  });

  it('shows the dark room under a dark palette', () => {
    render(<PaletteContext value={DARK_PALETTE}>{buildScene()}</PaletteContext>);

    expect(listLayers()).toContain(rooms.dark.fixtures);
  });

  it.each([
    { rankIndex: 0, expectedCount: 0 },
    { rankIndex: 1, expectedCount: 1 },
  ])('has $expectedCount prop markers at rank $rankIndex', ({ rankIndex, expectedCount }) => {
    render(buildScene({ rankIndex, propMarker: <View testID="marker" /> }));

    expect(screen.queryAllByTestId('marker', HIDDEN)).toHaveLength(expectedCount);
  });
});

describe('view count', () => {
  it('is within the limit at the top rank with a marker', () => {
    render(buildScene({ isNewestPropRevealed: true, propMarker: <View /> }));
    advanceTimers();

    expect(countHostViews()).toBeLessThanOrEqual(MAX_VIEW_COUNT);
  });

  it('is within the limit while the character cross-fades', () => {
    render(buildScene());
    advanceTimers();

    screen.rerender(buildScene({ characterId: 'boss' }));

    expect(countHostViews()).toBeLessThanOrEqual(MAX_VIEW_COUNT);
  });
});

describe('a change of mood', () => {
  beforeEach(() => {
    render(buildScene());
    screen.rerender(buildScene({ mood: 'proud' }));
  });

  it('keeps the previous pose while the next one loads', () => {
    expect(listVisibleLayers()).toContain(poses.nagging.figure);
    expect(listVisibleLayers()).not.toContain(poses.proud.figure);
  });

  it('keeps the previous pose if the mood changes again during the load', () => {
    screen.rerender(buildScene({ mood: 'alarmed' }));

    expect(listVisibleLayers()).toContain(poses.nagging.figure);
  });

  it('shows the next pose once it has loaded', () => {
    displayImages();

    expect(listVisibleLayers()).toContain(poses.proud.figure);
  });

  it('unmounts the previous pose after the cross-fade', () => {
    displayImages();
    advanceTimers();

    expect(listLayers()).not.toContain(poses.nagging.figure);
  });
});

describe('motion', () => {
  it.each([
    { motion: 'full', expected: [poses.nagging.closedEyes, poses.nagging.accent] },
    { motion: 'calm', expected: [poses.nagging.closedEyes] },
    { motion: 'none', expected: [] },
  ] as const)('animates the layers that $motion allows', ({ motion, expected }) => {
    render(buildScene({ motion }));
    advanceTimers();

    expect(listAnimatedLayers()).toEqual(expected);
  });

  it('animates no layer with reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    render(buildScene({ isNewestPropRevealed: true }));

    expect(listAnimatedLayers()).toEqual([]);
  });

  it('reveals the newest prop', () => {
    render(buildScene({ isNewestPropRevealed: true }));

    expect(listAnimatedLayers()).toContain(propsByRank[6]?.newest);
  });

  it('does not repeat the reveal when motion resumes', () => {
    render(buildScene({ isNewestPropRevealed: true }));
    advanceTimers();

    screen.rerender(buildScene({ isNewestPropRevealed: true, motion: 'none' }));
    screen.rerender(buildScene({ isNewestPropRevealed: true }));

    expect(listAnimatedLayers()).not.toContain(propsByRank[6]?.newest);
  });

  it('reacts when reactionCount increases', () => {
    render(buildScene());

    screen.rerender(buildScene({ reactionCount: 1 }));

    expect(withSequence).toHaveBeenCalledTimes(1);
  });

  it('does not react to the initial reactionCount', () => {
    render(buildScene({ reactionCount: 3 }));

    expect(withSequence).not.toHaveBeenCalled();
  });
});

describe('onLoad', () => {
  const onLoad = jest.fn();

  beforeEach(() => {
    onLoad.mockClear();
    render(buildScene({ onLoad }));
  });

  it('waits for every image', () => {
    displayImages(screen.UNSAFE_getAllByType(Image).slice(1));

    expect(onLoad).not.toHaveBeenCalled();
  });

  it('is called once when the images are displayed twice', () => {
    displayImages();
    displayImages();

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('is called again for the images of another mood', () => {
    displayImages();

    screen.rerender(buildScene({ onLoad, mood: 'proud' }));
    displayImages();

    expect(onLoad).toHaveBeenCalledTimes(2);
  });

  it('is called when the images fail to load', () => {
    for (const image of screen.UNSAFE_getAllByType(Image)) fireEvent(image, 'error');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });
});
