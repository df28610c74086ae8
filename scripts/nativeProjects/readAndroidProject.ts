import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { listAndroidLibraries } from './androidLibraries';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Permission = AndroidConfig.Manifest.ManifestUsesPermission;

const IOS_ONLY_PACKAGES = ['expo-widgets', '@expo/ui', 'expo-audio'];
const MODULE_PACKAGE_PREFIX = 'app.ahem.';

type RuleKind = 'include' | 'exclude';

export interface AndroidProject {
  applicationId: string | null;
  urlSchemes: string[];
  /** After merging the manifests of the app and of its autolinked libraries. */
  permissions: string[];
  allowBackup: string | undefined;
  /** The storage domains that each section of the data extraction rules includes and excludes. */
  dataExtractionRules: Record<string, Record<RuleKind, string[]>>;
  asyncStorageSizeMegabytes: string | undefined;
  services: string[];
  widgetReceivers: string[];
  /** The intent actions of each receiver that an autolinked module in `modules/` declares. */
  moduleReceivers: Record<string, string[]>;
  sounds: string[];
  linkedIosOnlyPackages: string[];
}

function describePermission({ $: attributes }: Permission): string {
  const name = attributes['android:name'];
  return 'android:maxSdkVersion' in attributes
    ? `${name} (up to API ${attributes['android:maxSdkVersion']})`
    : name;
}

/** Applies Gradle's merge rules: the app's declaration wins, and `tools:node="remove"` drops the permission. */
function mergePermissions(appManifest: Manifest, libraryManifests: Manifest[]): string[] {
  const permissionsByName = new Map(
    [...libraryManifests, appManifest]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map((permission) => [permission.$['android:name'], permission]),
  );
  return [...permissionsByName.values()]
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map(describePermission)
    .sort();
}

async function readDataExtractionRules(
  resourceDirectory: string,
  rulesReference: string | undefined,
): Promise<AndroidProject['dataExtractionRules']> {
  if (rulesReference === undefined) return {};
  const rules = await XML.readXMLAsync({
    path: path.join(resourceDirectory, `${rulesReference.slice(1)}.xml`),
  });
  const sections = rules['data-extraction-rules'] as Record<
    string,
    [Partial<Record<RuleKind, { $: { domain: string } }[]>>]
  >;
  return Object.fromEntries(
    Object.entries(sections).map(([name, [{ include = [], exclude = [] }]]) => [
      name,
      { include: include.map((rule) => rule.$.domain), exclude: exclude.map((rule) => rule.$.domain) },
    ]),
  );
}

function listModuleReceivers(libraryManifests: Manifest[]): Record<string, string[]> {
  const receivers = libraryManifests
    .flatMap(({ manifest }) => manifest.application?.[0]?.receiver ?? [])
    .filter((receiver) => receiver.$['android:name'].startsWith(MODULE_PACKAGE_PREFIX));
  return Object.fromEntries(
    receivers.map((receiver) => {
      const actions = (receiver['intent-filter'] ?? []).flatMap((filter) => filter.action ?? []);
      return [receiver.$['android:name'], actions.map((action) => action.$['android:name'])];
    }),
  );
}

function readGradleProperty(projectDirectory: string, key: string): string | undefined {
  const content = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  return AndroidConfig.Properties.parsePropertiesFile(content)
    .filter((item) => item.type === 'property')
    .find((property) => property.key === key)?.value;
}

/** Reads the project that `expo prebuild` generated in `projectDirectory`. */
export async function readAndroidProject(projectDirectory: string): Promise<AndroidProject> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectDirectory);
  const appManifest = await readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
  );
  const application = getMainApplicationOrThrow(appManifest);

  const libraries = listAndroidLibraries(projectDirectory);
  const libraryManifests = await Promise.all(
    libraries
      .map(({ sourceDirectory }) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  );

  return {
    applicationId: await AndroidConfig.Package.getApplicationIdAsync(projectDirectory),
    urlSchemes: AndroidConfig.Scheme.getSchemesFromManifest(appManifest),
    permissions: mergePermissions(appManifest, libraryManifests),
    allowBackup: application.$['android:allowBackup'],
    dataExtractionRules: await readDataExtractionRules(
      resourceDirectory,
      application.$['android:dataExtractionRules'],
    ),
    asyncStorageSizeMegabytes: readGradleProperty(projectDirectory, 'AsyncStorage_db_size_in_MB'),
    services: (application.service ?? []).map((service) => service.$['android:name']),
    widgetReceivers: (application.receiver ?? []).map((receiver) => receiver.$['android:name']),
    moduleReceivers: listModuleReceivers(libraryManifests),
    sounds: readdirSync(path.join(resourceDirectory, 'raw'))
      .filter((fileName) => fileName.endsWith('.wav'))
      .sort(),
    linkedIosOnlyPackages: libraries
      .map(({ packageName }) => packageName)
      .filter((packageName) => IOS_ONLY_PACKAGES.includes(packageName)),
  };
}
