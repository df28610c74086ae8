import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { type InfoPlist, IOSConfig } from 'expo/config-plugins';

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

export interface IosTarget {
  bundleIdentifier: string;
  entitlements: Record<string, unknown>;
  /** The app group through which expo-widgets shares the timeline. */
  widgetAppGroup: unknown;
}

export interface IosProject {
  targets: Record<string, IosTarget>;
  urlSchemes: string[];
  /** The keys of the permission prompts in Info.plist. */
  usageDescriptionKeys: string[];
  backgroundModes: string[];
  supportsLiveActivities: unknown;
  /** The families of each widget in the extension. */
  widgetFamilies: Record<string, string[]>;
  sounds: string[];
}

/** `relativePath` is relative to `ios/`, as in Xcode's build settings. */
function readPlist(projectDirectory: string, relativePath: string): InfoPlist {
  // The parser returns an object without a prototype, which is never strictly equal to a literal.
  return { ...plist.parse(readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8')) };
}

function readTargets(projectDirectory: string): Record<string, IosTarget> {
  const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
  const xcodeProject = getPbxproj(projectDirectory);
  return Object.fromEntries(
    IOSConfig.Target.getNativeTargets(xcodeProject).map(([, target]) => {
      const [, { buildSettings }] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(xcodeProject, {
        configurationListId: target.buildConfigurationList,
        buildConfiguration: 'Release',
      });
      const getSetting = (key: string): string => unquote(String(buildSettings[key]));
      return [
        unquote(target.name),
        {
          bundleIdentifier: getSetting('PRODUCT_BUNDLE_IDENTIFIER'),
          entitlements: readPlist(projectDirectory, getSetting('CODE_SIGN_ENTITLEMENTS')),
          widgetAppGroup: readPlist(projectDirectory, getSetting('INFOPLIST_FILE'))
            .ExpoWidgetsAppGroupIdentifier,
        },
      ];
    }),
  );
}

function readWidgetFamilies(projectDirectory: string): Record<string, string[]> {
  const targetDirectory = path.join(projectDirectory, 'ios', WIDGET_TARGET_NAME);
  const widgetFileNames = readdirSync(targetDirectory).filter(
    (fileName) => fileName.endsWith('.swift') && fileName !== 'index.swift',
  );
  return Object.fromEntries(
    widgetFileNames.map((fileName) => {
      const source = readFileSync(path.join(targetDirectory, fileName), 'utf8');
      const familyList = /supportedFamilies\(\[(.*?)\]\)/.exec(source)?.[1];
      return [path.basename(fileName, '.swift'), familyList?.match(/\w+/g) ?? []];
    }),
  );
}

/** Reads the project that `expo prebuild` generated in `projectDirectory`. */
export function readIosProject(projectDirectory: string): IosProject {
  const appDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const infoPlist = readPlist(projectDirectory, path.join(path.basename(appDirectory), 'Info.plist'));
  return {
    targets: readTargets(projectDirectory),
    urlSchemes: IOSConfig.Scheme.getSchemesFromPlist(infoPlist),
    usageDescriptionKeys: Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    backgroundModes: (infoPlist.UIBackgroundModes as string[] | undefined) ?? [],
    supportsLiveActivities: infoPlist.NSSupportsLiveActivities,
    widgetFamilies: readWidgetFamilies(projectDirectory),
    sounds: readdirSync(appDirectory)
      .filter((fileName) => fileName.endsWith('.wav'))
      .sort(),
  };
}
