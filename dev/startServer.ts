import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCli = createRequire(__filename).resolve('expo/bin/cli');

// These variables let the server start with no network, terminal or default browser.
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const serverArguments = [expoCli, 'start', __dirname, '--web', ...process.argv.slice(2)];
const server = spawn(process.execPath, serverArguments, { env, stdio: 'inherit' });
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());
