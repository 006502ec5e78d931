/** A `<uses-permission>` element of the app's manifest or of a library's. */
export interface PermissionDeclaration {
  name: string;
  source: string;
  /** True for `tools:node="remove"`, which also drops the permission from other manifests. */
  isRemoval: boolean;
}

export interface BackupConfig {
  /** The value of `android:allowBackup`, which defaults to true. */
  allowBackup: string | undefined;
  /** The storage domains that `android:dataExtractionRules` excludes, by transfer mode. */
  excludedDomains: Partial<Record<TransferMode, readonly string[]>>;
}

export interface IosConfig {
  entitlements: Record<string, unknown>;
  infoPlist: Record<string, unknown>;
}

export const TRANSFER_MODES = ['cloud-backup', 'device-transfer'] as const;
export type TransferMode = (typeof TRANSFER_MODES)[number];

// Records are in a database, scheduled reminders in shared preferences.
const PRIVATE_DOMAINS = ['database', 'sharedpref', 'file'];

const USED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Offline messages
  'android.permission.INTERNET', // Map tiles
  'android.permission.POST_NOTIFICATIONS', // Reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Reminders after a restart
];

/** Returns the declarations that remain after the manifests are merged. */
export function mergePermissions(
  declarations: readonly PermissionDeclaration[],
): PermissionDeclaration[] {
  const removedNames = declarations.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
  return declarations.filter(({ name }) => !removedNames.includes(name));
}

export function findPermissionViolations(declarations: readonly PermissionDeclaration[]): string[] {
  const merged = mergePermissions(declarations);
  const unused = merged.filter(({ name }) => !USED_PERMISSIONS.includes(name));
  const missingNames = USED_PERMISSIONS.filter((used) => !merged.some(({ name }) => name === used));
  return [
    ...unused.map(({ name, source }) => `${source} declares the unused permission ${name}.`),
    ...missingNames.map((name) => `The merged manifest lacks the required permission ${name}.`),
  ];
}

export function findBackupViolations({ allowBackup, excludedDomains }: BackupConfig): string[] {
  const violations = TRANSFER_MODES.flatMap((mode) =>
    PRIVATE_DOMAINS.filter((domain) => !excludedDomains[mode]?.includes(domain)).map(
      (domain) => `android:dataExtractionRules does not exclude "${domain}" from ${mode}.`,
    ),
  );
  if (allowBackup !== 'false') {
    violations.push(`android:allowBackup is ${allowBackup ?? 'unset'}; expected false.`);
  }
  return violations;
}

export function findIosViolations({ entitlements, infoPlist }: IosConfig): string[] {
  const unusedKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  const violations = [
    ...Object.keys(entitlements).map((key) => `The iOS app has the unused entitlement ${key}.`),
    ...unusedKeys.map((key) => `Info.plist has the unused key ${key}.`),
  ];
  if (infoPlist.RCTAsyncStorageExcludeFromBackup !== true) {
    violations.push('RCTAsyncStorageExcludeFromBackup in Info.plist must be true.');
  }
  return violations;
}
