import { expect } from '@playwright/test';
import { captureScreen } from './captureScreen.js';
import { phoneTest } from './phoneTest.js';

const FAKE_API_CONTROLS = [
  'acceptBatch',
  'rejectBatch',
  'returnBins',
  'setBinTypes',
  'expireTokens',
  'setFailure',
  'setDelay',
  'listBins',
  'listBatches',
];

const createFakeApiRemote = phone => {
  const callFakeApi = (...call) => phone.callStandIn('fakeApi', ...call);
  return {
    ...Object.fromEntries(
      FAKE_API_CONTROLS.map(methodName => [
        methodName,
        (...args) => callFakeApi(methodName, ...args),
      ]),
    ),

    /** Pushes `operations` as another phone signed in to `account`. */
    async pushOperations(account, operations) {
      const { token } = await callFakeApi('login', account);
      return callFakeApi('pushOperations', operations, { token });
    },
  };
};

/** Each test has its own phone and its own seeded fake API. */
export const test = phoneTest.extend({
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),
  fakeApi: ({ phone }, provide) => provide(createFakeApiRemote(phone)),

  /** Captures the screen as `name` once it shows `expectedText`. */
  captureScreen: ({ phone }, provide) =>
    provide(async (name, expectedText) => {
      await expect(phone.getByText(expectedText).first()).toBeVisible();
      await captureScreen(phone.page, name);
    }),
});
