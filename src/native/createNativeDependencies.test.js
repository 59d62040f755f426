import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { createKeychainModule } from '../../test/support/native/keychainModule';
import { createNetInfoModule } from '../../test/support/native/netInfoModule';
import { createIosNfcDevice } from '../../test/support/native/iosNfcDevice';
import { createOpSqlite } from '../../test/support/native/opSqlite';

const baseDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cassis-entry-'));

// Babel inlines API_URL, so it cannot be set at run time.
jest.mock('./httpClient', () => ({
  createHttpClient: () =>
    jest.requireActual('./httpClient').createHttpClient('https://localhost'),
}));

jest.doMock('@op-engineering/op-sqlite', () =>
  createOpSqlite({ baseDirectory, hasSqlCipher: true }),
);
jest.doMock('@sayem314/react-native-keep-awake', () => ({}));
Object.assign(NativeModules, {
  NfcManager: createIosNfcDevice({ hasNfc: true }).nativeModule,
  RNCNetInfo: createNetInfoModule(false),
  RNKeychainManager: createKeychainModule(),
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

const loadRootComponent = entryPath => {
  require(`../../${entryPath}`);
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
};

afterAll(() => {
  fs.rmSync(baseDirectory, { recursive: true });
});

describe.each(['index.js', 'dev/simulator/index.js'])('%s', entryPath => {
  const Root = loadRootComponent(entryPath);

  test('opens storage and reaches Sign in through the native adapters', async () => {
    render(<Root />);

    expect(
      await screen.findByText(
        'Connection needed for first sign-in',
        {},
        { timeout: 30_000 },
      ),
    ).toBeOnTheScreen();
  });
});
