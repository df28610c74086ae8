import { writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

import { IOS_WIDGET_TARGET_NAME } from '../widgets/widgetIdentifiers';
import { PRIVACY_MANIFEST } from './privacyManifest';

const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * Adds a privacy manifest to the widget extension. Mods run in reverse order, so this plugin must precede
 * expo-widgets, which creates the target, in `plugins`.
 */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { modRequest, modResults: project } = modConfig;
    writeFileSync(
      path.join(modRequest.platformProjectRoot, IOS_WIDGET_TARGET_NAME, MANIFEST_FILE_NAME),
      plist.build(PRIVACY_MANIFEST),
    );
    // A prebuild without `--clean` keeps the reference. The app's own reference has a directory in its path.
    if (project.hasFile(MANIFEST_FILE_NAME)) return modConfig;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_WIDGET_TARGET_NAME);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST_FILE_NAME,
      groupName: IOS_WIDGET_TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return modConfig;
  });

export default withWidgetPrivacyManifest;
