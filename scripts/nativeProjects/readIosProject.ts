import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { type InfoPlist, IOSConfig, type XcodeProject } from 'expo/config-plugins';

import { IOS_WIDGET_TARGET_NAME } from '@/widgets/widgetIdentifiers';

const PRIVACY_MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';

interface AccessedApi {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

interface SceneManifest {
  UISceneConfigurations: { UIWindowSceneSessionRoleApplication: { UISceneDelegateClassName: string }[] };
}

export interface IosTarget {
  bundleIdentifier: string;
  entitlements: Record<string, unknown>;
  /** The app group through which expo-widgets shares the timeline. */
  widgetAppGroup: unknown;
  buildNumber: string | undefined;
  /** The reasons for each API category in the privacy manifest. Null if the target bundles no manifest. */
  privacyReasons: Record<string, string[]> | null;
}

export interface IosProject {
  targets: Record<string, IosTarget>;
  urlSchemes: string[];
  /** The purpose strings in Info.plist. */
  usageDescriptions: Record<string, unknown>;
  /** The delegate classes in the scene manifest. */
  sceneDelegates: string[];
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

function readPrivacyReasons(projectDirectory: string, targetName: string): Record<string, string[]> {
  const manifest = readPlist(projectDirectory, path.join(targetName, PRIVACY_MANIFEST_FILE_NAME));
  const accessedApis = manifest.NSPrivacyAccessedAPITypes as unknown as AccessedApi[];
  return Object.fromEntries(
    accessedApis.map((api) => [api.NSPrivacyAccessedAPIType, api.NSPrivacyAccessedAPITypeReasons]),
  );
}

function hasResource(
  xcodeProject: XcodeProject,
  buildPhases: { value: string }[],
  fileName: string,
): boolean {
  const resourcePhases = xcodeProject.hash.project.objects.PBXResourcesBuildPhase;
  return buildPhases
    .flatMap(({ value: phaseId }) => resourcePhases[phaseId]?.files ?? [])
    .some(({ comment }) => comment === `${fileName} in Resources`);
}

function listSceneDelegates(infoPlist: InfoPlist): string[] {
  const manifest = infoPlist.UIApplicationSceneManifest as SceneManifest | undefined;
  const scenes = manifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication ?? [];
  return scenes.map((scene) => scene.UISceneDelegateClassName);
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
      const targetName = unquote(target.name);
      const infoPlist = readPlist(projectDirectory, getSetting('INFOPLIST_FILE'));
      return [
        targetName,
        {
          bundleIdentifier: getSetting('PRODUCT_BUNDLE_IDENTIFIER'),
          entitlements: readPlist(projectDirectory, getSetting('CODE_SIGN_ENTITLEMENTS')),
          widgetAppGroup: infoPlist.ExpoWidgetsAppGroupIdentifier,
          // In a generated Info.plist, the build setting overrides the file's value.
          buildNumber:
            getSetting('GENERATE_INFOPLIST_FILE') === 'YES'
              ? getSetting('CURRENT_PROJECT_VERSION')
              : infoPlist.CFBundleVersion,
          privacyReasons: hasResource(xcodeProject, target.buildPhases, PRIVACY_MANIFEST_FILE_NAME)
            ? readPrivacyReasons(projectDirectory, targetName)
            : null,
        },
      ];
    }),
  );
}

function readWidgetFamilies(projectDirectory: string): Record<string, string[]> {
  const targetDirectory = path.join(projectDirectory, 'ios', IOS_WIDGET_TARGET_NAME);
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
    usageDescriptions: Object.fromEntries(
      Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    ),
    sceneDelegates: listSceneDelegates(infoPlist),
    backgroundModes: (infoPlist.UIBackgroundModes as string[] | undefined) ?? [],
    supportsLiveActivities: infoPlist.NSSupportsLiveActivities,
    widgetFamilies: readWidgetFamilies(projectDirectory),
    sounds: readdirSync(appDirectory)
      .filter((fileName) => fileName.endsWith('.wav'))
      .sort(),
  };
}
