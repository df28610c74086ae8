import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

import { StreakWidget } from '../ios/StreakWidget';
import { buildStreakWidgetProps } from '../ios/streakWidgetProps';
import { IOS_WIDGET_PLUGIN_OPTIONS } from '../pluginConfig';
import { createIosRenderer } from './iosRenderer';
import { findModifier, findNodes, listNodes, listTexts } from './viewTree';
import { buildContent, FLAME_CASES, HOME_SCREEN_CASES, SNAPSHOTS } from './widgetFixtures';

const FAMILIES = IOS_WIDGET_PLUGIN_OPTIONS.widgets[0].ios.supportedFamilies;

const ENVIRONMENT = {
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

let renderIosLayout;

beforeAll(async () => {
  renderIosLayout = await createIosRenderer();
});

function renderWidget(widgetFamily, status, environment = {}) {
  const content = buildContent(status);
  const props = buildStreakWidgetProps(content, `file:///${content.mood}.png`);
  return renderIosLayout(StreakWidget, props, { ...ENVIRONMENT, widgetFamily, ...environment });
}

function getBackgroundColor(tree) {
  return findModifier(tree, 'containerBackground').style.color;
}

describe.each(['systemSmall', 'systemMedium'])('%s', (family) => {
  it.each(HOME_SCREEN_CASES)('shows the %s state', (status, expectedTexts, expectedMood) => {
    const tree = renderWidget(family, status);

    expect(listTexts(tree)).toEqual(expectedTexts);
    expect(listNodes(tree).flatMap((node) => node.props.uiImage ?? [])).toEqual([
      `file:///${expectedMood}.png`,
    ]);
  });
});

it.each([
  ['setup', 'Ahem. Set a goal'],
  ['pending', '5 days · not yet today'],
  ['atRisk', '5 days · at risk'],
  ['running', '5 days · until 14:25'],
  ['done', '6 days · done today'],
])('accessoryInline shows the %s state', (status, expectedTitle) => {
  expect(renderWidget('accessoryInline', status).props.title).toBe(expectedTitle);
});

it.each([
  ['setup', ['Ahem.', 'Tap to set a goal']],
  ['pending', ['5-day streak', 'Not yet today']],
  ['atRisk', ['5-day streak', 'Streak at risk']],
  ['running', ['5-day streak', 'Session\n14:00–14:25']],
  ['done', ['6-day streak', 'Done today']],
])('accessoryRectangular shows the %s state', (status, expectedTexts) => {
  expect(listTexts(renderWidget('accessoryRectangular', status))).toEqual(expectedTexts);
});

describe.each(FAMILIES)('%s', (family) => {
  it('opens Home from a single widgetURL', () => {
    const nodes = listNodes(renderWidget(family, 'pending'));

    expect(nodes.flatMap((node) => findModifier(node, 'widgetURL')?.url ?? [])).toEqual(['ahem://home']);
  });

  it('has an accessibility label', () => {
    const { label } = findModifier(renderWidget(family, 'done'), 'accessibilityLabel');

    expect(label).toContain('6-day streak. Done today.');
  });

  it("renders WidgetKit's placeholder from empty props", () => {
    const tree = renderIosLayout(StreakWidget, {}, { ...ENVIRONMENT, widgetFamily: family });

    expect(findModifier(tree, 'containerBackground')).toMatchObject({ container: 'widget' });
  });
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in %s mode', (colorScheme, palette) => {
  it("puts the small widget on the character's color", () => {
    const tree = renderWidget('systemSmall', 'pending', { colorScheme });

    expect(getBackgroundColor(tree)).toBe(palette.characterSurfaces.sister);
  });

  it('shades the 35 cells of the medium widget by level', () => {
    const cells = findNodes(renderWidget('systemMedium', 'done', { colorScheme }), 'RoundedRectangleView');

    expect(cells.map((cell) => findModifier(cell, 'foregroundStyle').style.color)).toEqual(
      SNAPSHOTS.done.last35.map((level) => palette.gridLevels[level]),
    );
  });
});

it.each(FLAME_CASES)('colors the flame of the %s state', (status, expectedColor) => {
  const [flame] = findNodes(renderWidget('systemSmall', status), 'ImageView');

  expect(findModifier(flame, 'foregroundStyle').style.color).toBe(expectedColor);
});

it.each([
  ['pending', 'flame'],
  ['done', 'flame.fill'],
])('gives the %s state the symbol %s on the colorless lock screen', (status, expectedSymbol) => {
  const tree = renderWidget('accessoryRectangular', status, { widgetRenderingMode: 'vibrant' });

  expect(findNodes(tree, 'ImageView')[0].props.systemName).toBe(expectedSymbol);
});

it('outlines only the cell of today', () => {
  const cells = findNodes(renderWidget('systemMedium', 'pending'), 'RoundedRectangleView');

  expect(cells.filter((cell) => findModifier(cell, 'strokeBorder'))).toEqual([cells[34]]);
});

it('shades the cells by opacity on a tinted home screen', () => {
  const tree = renderWidget('systemMedium', 'pending', { widgetRenderingMode: 'accented' });

  const levelCells = findNodes(tree, 'RoundedRectangleView').slice(28, 33);
  const opacities = levelCells.map((cell) => findModifier(cell, 'opacity').value.toFixed(1));
  expect(opacities).toEqual(['0.1', '0.4', '0.6', '0.8', '1.0']);
});

it('draws its own margins and background on iOS 16', () => {
  const tree = renderWidget('systemMedium', 'pending', { widgetContentMargins: undefined });

  expect(findModifier(tree, 'padding').all).toBe(16);
  expect(findModifier(tree, 'background').style.color).toBe(LIGHT_PALETTE.card);
});
