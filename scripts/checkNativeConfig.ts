import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import {
  findBackupViolations,
  findIosViolations,
  findPermissionViolations,
  mergePermissions,
} from './checks/nativeConfigRules';
import { readBackupConfig, readIosConfig, readPermissions } from './checks/readNativeConfig';
import { PROJECT_DIRECTORY, runCheck, runProjectTool } from './checks/runCheck';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Runs prebuild on a copy of its inputs, because it rewrites package.json. It needs no SDK. */
function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runProjectTool('expo', ['prebuild', outputDirectory, '--no-install']);
}

void runCheck('Native configuration', async (temporaryDirectory) => {
  generateNativeProjects(temporaryDirectory);
  const appDirectory = path.join(temporaryDirectory, 'android/app');

  const permissions = await readPermissions(appDirectory);
  const permissionNames = new Set(mergePermissions(permissions).map(({ name }) => name));
  console.log(['Android permissions:', ...permissionNames].join('\n  '));

  return [
    ...findPermissionViolations(permissions),
    ...findBackupViolations(await readBackupConfig(appDirectory)),
    ...findIosViolations(readIosConfig()),
  ];
});
