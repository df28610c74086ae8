import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { createSourceFile, isStringLiteralLike, type Node, ScriptTarget } from 'typescript';

import { type Mood, MOODS } from '@/domain/characters/characters';
import { buildWidgetTimeline, getWidgetSnapshot } from '@/domain/progress/widgetTimeline';
import { createBreak } from '@/domain/sessions/breaks';
import { completeSession, createSession, pauseSession } from '@/domain/sessions/session';
import { INITIAL_USER_DATA } from '@/domain/userData';
import { createFormatters } from '@/locales/formatters';
import { buildSessionActivityProps } from '@/widgets/ios/sessionActivityProps';
import { buildStreakWidgetProps } from '@/widgets/ios/streakWidgetProps';
import { IOS_WIDGET_PLUGIN_OPTIONS } from '@/widgets/pluginConfig';
import { buildWidgetContent } from '@/widgets/widgetContent';

import { runExpoScript } from './runExpoCli';

const NOW = new Date('2027-02-10T14:00:00Z');
const TIME_ZONE = 'UTC';
const FORMATTERS = createFormatters({ languageTag: 'en-US', firstWeekday: 0, uses24hourClock: true });
const IMAGE_URIS = Object.fromEntries(MOODS.map((mood) => [mood, `file:///${mood}.png`])) as Record<
  Mood,
  string
>;

interface LayoutCase {
  /** A word that only this layout's source contains. */
  marker: string;
  props: object;
  environment: object;
  expectedText: string;
}

function listWidgetCases(): LayoutCase[] {
  const userData = { ...INITIAL_USER_DATA, settings: { ...INITIAL_USER_DATA.settings, onboarded: true } };
  const snapshot = getWidgetSnapshot(buildWidgetTimeline(userData, NOW, TIME_ZONE), NOW);
  const props = buildStreakWidgetProps(
    buildWidgetContent(snapshot, TIME_ZONE, FORMATTERS),
    IMAGE_URIS.nagging,
  );
  return IOS_WIDGET_PLUGIN_OPTIONS.widgets
    .flatMap((widget) => widget.ios.supportedFamilies)
    .map((widgetFamily) => ({
      marker: 'accessoryInline',
      props,
      environment: { widgetFamily, colorScheme: 'light', widgetRenderingMode: 'fullColor' },
      expectedText: props.accessibilityLabel,
    }));
}

function listActivityCases(): LayoutCase[] {
  const runningSession = createSession({ id: 'session', goalId: 'goal', plannedMin: 25 }, NOW);
  const activeBreak = createBreak(completeSession(runningSession, '2027-02-10'), NOW);
  return [
    { interval: runningSession, isStale: false },
    { interval: pauseSession(runningSession, NOW), isStale: false },
    { interval: runningSession, isStale: true },
    { interval: activeBreak, isStale: false },
    { interval: activeBreak, isStale: true },
  ].map(({ interval, isStale }) => {
    const props = buildSessionActivityProps({
      interval,
      now: NOW,
      timeZone: TIME_ZONE,
      formatters: FORMATTERS,
      characterImageUris: IMAGE_URIS,
    });
    const { detail } = isStale ? props.finishedState : props.activeState;
    return { marker: 'compactLeading', props, environment: { isStale }, expectedText: detail };
  });
}

/** Returns the string literals that hold a function, which is how the `widget` directive stores a layout. */
function listLayoutSources(bundlePath: string): string[] {
  const layoutSources: string[] = [];
  function visitNode(node: Node): void {
    if (isStringLiteralLike(node) && node.text.startsWith('function')) layoutSources.push(node.text);
    node.forEachChild(visitNode);
  }
  visitNode(createSourceFile(bundlePath, readFileSync(bundlePath, 'utf8'), ScriptTarget.Latest));
  return layoutSources;
}

/** Builds the extension's script as the Xcode build does, and returns its source. */
function buildExtensionScript(projectDirectory: string, outputDirectory: string): string {
  const libraryDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const outputPath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  runExpoScript(path.join(libraryDirectory, 'scripts/build-bundle.mjs'), projectDirectory, [
    projectDirectory,
    '--bundle-output',
    outputPath,
  ]);
  return readFileSync(outputPath, 'utf8');
}

/**
 * Renders the layouts in the release JavaScript at `bundlePath` with the widget extension's script, and returns
 * one message for each violation. Throws if a layout throws.
 */
export function checkIosLayouts(projectDirectory: string, bundlePath: string): string[] {
  const layoutSources = listLayoutSources(bundlePath);
  const context = createContext({});
  runInContext(buildExtensionScript(projectDirectory, path.dirname(bundlePath)), context);

  const layoutCases = [...listWidgetCases(), ...listActivityCases()];
  console.log(`ios: rendering ${layoutCases.length} widget and Live Activity states`);
  return layoutCases.flatMap(({ marker, props, environment, expectedText }) => {
    const layoutSource = layoutSources.find((source) => source.includes(marker));
    if (layoutSource === undefined) return [`The ios bundle must contain a layout that mentions ${marker}`];
    context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
    const viewTree = JSON.stringify(context.__expoWidgetRender(props, environment));
    return viewTree.includes(expectedText)
      ? []
      : [
          `The layout for ${JSON.stringify(environment)} must contain "${expectedText}"; received ${viewTree}`,
        ];
  });
}
