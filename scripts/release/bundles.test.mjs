import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import {
  createOutputDirectory,
  PROJECT_ROOT,
  readProjectFile,
  runCommand,
  runReactNative,
} from './project.mjs';

const HERMESC_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};
const DEVELOPMENT_SOURCE_PATTERN =
  /^(benchmarks|dev|e2e|scripts|server|test)\/|node_modules\/(react-dom|react-native-web|sql\.js)\//;
const ADAPTER_PACKAGES = [
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-nfc-manager',
];

const host = `${process.platform}-${process.arch}`;
const outputDirectory = createOutputDirectory();

/** Bundles index.js as Gradle and Xcode do, and returns its source paths. */
const buildReleaseBundle = async (platform, bundlePath) => {
  await runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  const { sources } = JSON.parse(readProjectFile(`${bundlePath}.map`));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
};

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    let sourcePaths;

    before(async () => {
      sourcePaths = await buildReleaseBundle(platform, bundlePath);
    });

    test('holds the library of every native adapter', () => {
      const missingPackages = ADAPTER_PACKAGES.filter(
        name =>
          !sourcePaths.some(source =>
            source.startsWith(`node_modules/${name}/`),
          ),
      );

      assert.deepEqual(missingPackages, []);
    });

    test('holds no development, server or browser code', () => {
      assert.deepEqual(
        sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    test(
      'compiles to Hermes bytecode',
      { skip: !HERMESC_PATHS[host] && `hermesc has no ${host} binary` },
      async () => {
        const bytecodePath = `${bundlePath}.hbc`;

        await runCommand(
          path.join(
            PROJECT_ROOT,
            'node_modules/hermes-compiler/hermesc',
            HERMESC_PATHS[host],
          ),
          ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
        );

        assert.ok(statSync(bytecodePath).size > 0);
      },
    );
  });
}
