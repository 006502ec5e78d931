import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { type Bundle, findBundleViolations, formatMegabytes, isFont } from './checks/bundleRules';
import { PROJECT_DIRECTORY, runCheck, runProjectTool } from './checks/runCheck';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

// The Hermes compiler for Linux is an x64 binary.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const assetMapSchema = z.record(
  z.string(),
  z.object({ files: z.array(z.string()), fileHashes: z.array(z.string()) }),
);
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(outputDirectory: string): void {
  runProjectTool('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    '--source-maps',
    '--dump-assetmap',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
}

function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const readJson = (fileName: string): unknown =>
    JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));

  const { bundle, assets } = metadataSchema.parse(readJson('metadata.json')).fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  // An exported asset is named by its hash. The asset map covers all platforms.
  const assetHashes = new Set(assets.map((asset) => path.basename(asset.path)));
  const assetFiles = Object.values(assetMapSchema.parse(readJson('assetmap.json')))
    .filter(({ fileHashes }) => fileHashes.some((hash) => assetHashes.has(hash)))
    .flatMap(({ files }) => files);

  return {
    platform,
    sizeBytes: statSync(path.join(outputDirectory, bundle)).size,
    modulePaths: sources.map((source) => source.replace(/^\//, '')),
    assetPaths: assetFiles.map((file) => path.relative(PROJECT_DIRECTORY, file)),
  };
}

function printSizes({ platform, sizeBytes, modulePaths, assetPaths }: Bundle): void {
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler)';
  console.log(
    `${platform}: ${formatMegabytes(sizeBytes)} of ${format}, ${modulePaths.length} modules`,
  );
  for (const fontPath of assetPaths.filter(isFont)) {
    const { size } = statSync(path.join(PROJECT_DIRECTORY, fontPath));
    console.log(`  ${formatMegabytes(size)}  ${path.basename(fontPath)}`);
  }
}

void runCheck('Bundle', (temporaryDirectory) => {
  exportBundles(temporaryDirectory);
  const bundles = PLATFORMS.map((platform) => readBundle(temporaryDirectory, platform));
  bundles.forEach(printSizes);
  return bundles.flatMap(findBundleViolations);
});
