import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

export function readText(...pathSegments) {
  return readFileSync(path.resolve(PROJECT_ROOT, ...pathSegments), 'utf8');
}

/** The directory is deleted after the test file's last test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'fallow-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a package's script as a release build would, and returns its standard output. */
export function runScript(scriptId, args, cwd = PROJECT_ROOT) {
  return execFileSync(process.execPath, [require.resolve(scriptId), ...args], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NODE_ENV: 'production',
    },
    stdio: 'pipe',
  });
}

/** Generates the native project for `platform` in a copy of this project. */
export function runPrebuild(platform, outputDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runScript('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], outputDirectory);
}
