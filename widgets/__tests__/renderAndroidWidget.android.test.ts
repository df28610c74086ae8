// The library does not export its renderer from the package root.
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

import { buildFlameSvg } from '../android/iconSvg';
import { renderAndroidWidget } from '../android/renderAndroidWidget';
import { getGridLayout } from '../android/WidgetGrid';
import { ANDROID_WIDGET_NAMES } from '../widgetIdentifiers';
import { findNodes, listNodes, listTexts } from './viewTree';
import { buildContent, FLAME_CASES, HOME_SCREEN_CASES, SNAPSHOTS } from './widgetFixtures';

const WIDTHS = { small: 160, medium: 338 };

function renderWidget(family, status, { colorScheme = 'light', height = 160 } = {}) {
  const widgetInfo = { widgetName: ANDROID_WIDGET_NAMES[family], width: WIDTHS[family], height };
  return buildWidgetTree(renderAndroidWidget(buildContent(status), widgetInfo)[colorScheme]);
}

function listSvgs(tree) {
  return findNodes(tree, 'SvgWidget').map((node) => node.props.svgString);
}

function listCells(mediumTree) {
  return listNodes(mediumTree.children[1]).filter((node) => node.children.length === 0);
}

describe.each(['small', 'medium'])('%s', (family) => {
  it.each(HOME_SCREEN_CASES)('shows the %s state', (status, expectedTexts, expectedMood) => {
    const tree = renderWidget(family, status);

    expect(listTexts(tree)).toEqual(expectedTexts);
    expect(findNodes(tree, 'ImageWidget')[0].props.image.uri).toContain(`sister-${expectedMood}`);
  });

  it('opens Home on a tap', () => {
    expect(renderWidget(family, 'pending').props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'ahem://home' },
    });
  });

  it('has an accessibility label', () => {
    expect(renderWidget(family, 'done').props.accessibilityLabel).toContain('6-day streak. Done today.');
  });

  it('leaves the character out when the text fills the height', () => {
    const tree = renderWidget(family, 'running', { height: 110 });

    expect(findNodes(tree, 'ImageWidget')).toEqual([]);
  });
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('in %s mode', (colorScheme, palette) => {
  it("puts the small widget on the character's color", () => {
    const tree = renderWidget('small', 'pending', { colorScheme });

    expect(tree.props.backgroundColor).toBe(palette.characterSurfaces.sister);
  });

  it('shades the 35 cells of the medium widget by level', () => {
    const cells = listCells(renderWidget('medium', 'done', { colorScheme }));

    expect(cells.map((cell) => cell.props.backgroundColor)).toEqual(
      SNAPSHOTS.done.last35.map((level) => palette.gridLevels[level]),
    );
  });
});

it.each(FLAME_CASES)('colors the flame of the %s state', (status, expectedColor) => {
  expect(listSvgs(renderWidget('small', status))).toContain(buildFlameSvg(expectedColor));
});

it('outlines only the cell of today', () => {
  const cells = listCells(renderWidget('medium', 'pending'));

  expect(cells.filter((cell) => cell.props.borderWidth)).toEqual([cells[34]]);
});

it('lays the weeks out as rows in a wide space', () => {
  expect(getGridLayout(5, 200, 131)).toEqual({ weekDirection: 'row', cellSize: 23, width: 185 });
});

it('lays the weeks out as columns in a tall space', () => {
  expect(getGridLayout(5, 136, 192)).toEqual({ weekDirection: 'column', cellSize: 24, width: 136 });
});
