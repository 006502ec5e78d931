export interface Bundle {
  platform: string;
  sizeBytes: number;
  /** Paths relative to the project directory, with forward slashes. */
  modulePaths: readonly string[];
  assetPaths: readonly string[];
}

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_BYTES = 16 * BYTES_PER_MEGABYTE;

const ENTRY_MODULE_PATH = 'index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests|e2e|bench)\/|^(app|src)\/.*\.test\.tsx?$/;
const FONT_PATH_PATTERN = /\.(ttf|otf|woff2?)$/;
const ALLOWED_FONT_PATTERNS = [
  /^assets\/fonts\//,
  /\/MaterialCommunityIcons\.ttf$/,
  // Unused, but every expo-router layout imports it on Android: github.com/expo/expo/issues/43614
  /\/MaterialSymbols_400Regular\.ttf$/,
];

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

export function isFont(assetPath: string): boolean {
  return FONT_PATH_PATTERN.test(assetPath);
}

function isAllowedFont(fontPath: string): boolean {
  return ALLOWED_FONT_PATTERNS.some((pattern) => pattern.test(fontPath));
}

export function findBundleViolations(bundle: Bundle): string[] {
  const { platform, sizeBytes, modulePaths, assetPaths } = bundle;
  const developmentPaths = [...modulePaths, ...assetPaths].filter((filePath) =>
    DEVELOPMENT_PATH_PATTERN.test(filePath),
  );
  const unusedFonts = assetPaths.filter(isFont).filter((fontPath) => !isAllowedFont(fontPath));

  const problems = [
    ...developmentPaths.map((filePath) => `contains the development file ${filePath}`),
    ...unusedFonts.map((fontPath) => `ships the unused font ${fontPath}`),
  ];
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    problems.push(`lacks the production entry ${ENTRY_MODULE_PATH}`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`is ${sizeBytes} bytes; the limit is ${formatMegabytes(MAX_BUNDLE_BYTES)}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}.`);
}
