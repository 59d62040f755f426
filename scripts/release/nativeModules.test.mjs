import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import {
  createOutputDirectory,
  PROJECT_ROOT,
  readProjectFile,
  runReactNative,
} from './project.mjs';

const hasNativeCode = packagePath => {
  const directory = path.join(PROJECT_ROOT, packagePath);
  return (
    existsSync(directory) &&
    readdirSync(directory).some(
      name => name === 'android' || name.endsWith('.podspec'),
    )
  );
};

// The lock file also lists transitive packages, which autolinking would miss.
const nativePackages = Object.entries(
  JSON.parse(readProjectFile('package-lock.json')).packages,
)
  .filter(
    ([packagePath, { dev }]) =>
      packagePath && !dev && hasNativeCode(packagePath),
  )
  .map(([packagePath]) =>
    JSON.parse(readProjectFile(packagePath, 'package.json')),
  )
  .filter(({ name }) => name !== 'react-native');

const { dependencies } = JSON.parse(await runReactNative(['config']));
const outputDirectory = createOutputDirectory();

for (const platform of ['android', 'ios']) {
  test(`autolinks exactly the native production packages on ${platform}`, () => {
    const linkedNames = Object.values(dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);

    assert.deepEqual(
      linkedNames.sort(),
      nativePackages.map(({ name }) => name).sort(),
    );
  });

  test(`generates code for every native specification on ${platform}`, async () => {
    const outputPath = path.join(outputDirectory, platform);

    await runReactNative([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputPath}`,
    ]);

    const generatedNames = readdirSync(outputPath, { recursive: true }).map(
      filePath => path.parse(filePath).name,
    );
    const missingNames = nativePackages
      .flatMap(({ codegenConfig }) => codegenConfig?.name ?? [])
      .filter(name => !generatedNames.includes(name));
    assert.deepEqual(missingNames, []);
  });
}

test('builds op-sqlite with SQLCipher', () => {
  const packageJson = JSON.parse(readProjectFile('package.json'));

  assert.equal(packageJson['op-sqlite'].sqlcipher, true);
});
