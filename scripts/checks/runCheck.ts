import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs a command-line tool of the project without network access. Returns its standard output. */
export function runProjectTool(command: string, commandArguments: readonly string[]): string {
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Runs `findViolations` with a temporary directory, prints its result and sets the exit code. */
export async function runCheck(
  checkName: string,
  findViolations: (temporaryDirectory: string) => string[] | Promise<string[]>,
): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tanaya-check-'));
  try {
    const violations = await findViolations(temporaryDirectory);
    for (const violation of violations) console.error(violation);
    console.log(`${checkName} check ${violations.length === 0 ? 'passed' : 'failed'}.`);
    if (violations.length > 0) process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
