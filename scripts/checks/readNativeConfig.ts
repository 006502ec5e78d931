import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';
import { z } from 'zod';

import { MAVEN_LIBRARY_PERMISSIONS } from '../../plugins/withoutUnusedPermissions';
import {
  type BackupConfig,
  type IosConfig,
  type PermissionDeclaration,
  TRANSFER_MODES,
} from './nativeConfigRules';
import { PROJECT_DIRECTORY, runProjectTool } from './runCheck';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const sourceDirectorySchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(sourceDirectorySchema) })),
});
const reactNativeModulesSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: sourceDirectorySchema }) }),
  ),
});

const extractionRulesSchema = z.object({
  'data-extraction-rules': z.partialRecord(
    z.enum(TRANSFER_MODES),
    z.array(z.object({ exclude: z.array(z.object({ $: z.object({ domain: z.string() }) })) })),
  ),
});

const plistSchema = z.record(z.string(), z.unknown());
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({ ios: z.object({ entitlements: plistSchema, infoPlist: plistSchema }) }),
  }),
});

function runAutolinking(command: string): unknown {
  return JSON.parse(
    runProjectTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']),
  );
}

function findLibraryManifests(): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { reactNativePath, dependencies } = reactNativeModulesSchema.parse(
    runAutolinking('react-native-config'),
  );
  const sourceDirectories = new Set([
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]);
  return [...sourceDirectories]
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
}

async function readManifestPermissions(
  manifestPath: string,
  source: string,
): Promise<PermissionDeclaration[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return elements.map(({ $: attributes }) => ({
    name: attributes['android:name'],
    source,
    isRemoval: attributes['tools:node'] === 'remove',
  }));
}

/** Reads the permissions of the generated `appDirectory` and of every library linked into it. */
export async function readPermissions(appDirectory: string): Promise<PermissionDeclaration[]> {
  const declarations = await Promise.all([
    readManifestPermissions(path.join(appDirectory, MANIFEST_PATH), 'The app manifest'),
    ...findLibraryManifests().map((manifestPath) =>
      readManifestPermissions(manifestPath, path.relative(PROJECT_DIRECTORY, manifestPath)),
    ),
  ]);
  return [
    ...declarations.flat(),
    ...MAVEN_LIBRARY_PERMISSIONS.map((name) => ({
      name,
      source: 'A Maven library',
      isRemoval: false,
    })),
  ];
}

export async function readBackupConfig(appDirectory: string): Promise<BackupConfig> {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
    await AndroidConfig.Manifest.readAndroidManifestAsync(path.join(appDirectory, MANIFEST_PATH)),
  );
  const config: BackupConfig = {
    allowBackup: attributes['android:allowBackup'],
    excludedDomains: {},
  };
  const rulesResource = attributes['android:dataExtractionRules'];
  if (!rulesResource) return config;

  const rulesPath = path.join(appDirectory, 'src/main/res', `${rulesResource.slice(1)}.xml`);
  const rules = extractionRulesSchema.parse(await XML.readXMLAsync({ path: rulesPath }));
  for (const mode of TRANSFER_MODES) {
    const exclusions = rules['data-extraction-rules'][mode]?.flatMap(({ exclude }) => exclude);
    config.excludedDomains[mode] = exclusions?.map((exclusion) => exclusion.$.domain);
  }
  return config;
}

export function readIosConfig(): IosConfig {
  const output = runProjectTool('expo', ['config', '--type', 'introspect', '--json']);
  return introspectionSchema.parse(JSON.parse(output))._internal.modResults.ios;
}
