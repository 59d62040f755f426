import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

/** Runs an executable, and rejects if its exit code is not 0. */
export const runCommand = promisify(execFile);

/** Reads a text file at a path relative to the project root. */
export const readProjectFile = (...segments) =>
  readFileSync(path.resolve(PROJECT_ROOT, ...segments), 'utf8');

/** Returns the sorted names of the TrueType files in a project directory. */
export const listFontFiles = directory =>
  readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(name => name.endsWith('.ttf'))
    .sort();

/** Runs the React Native CLI in the project root and returns its stdout. */
export const runReactNative = async args => {
  const { stdout } = await runCommand('npx', ['react-native', ...args], {
    cwd: PROJECT_ROOT,
  });
  return stdout;
};

/** Creates a directory that is removed after the test file's last test. */
export const createOutputDirectory = () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'cassis-release-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
};
