import { expect } from '@playwright/test';
import { createTagId } from '../../server/test/support/operations.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The app alone in `page`, with control of its stand-ins. */
export class Phone {
  /** @param {import('@playwright/test').Page} page */
  constructor(page) {
    this.page = page;
  }

  async open() {
    await this.page.setViewportSize(PHONE_VIEWPORT);
    await this.page.goto('/phone.html');
    await this.page.waitForFunction(() => window.standIns);
  }

  /** Restarts the app. Its database, network switch and NFC switch persist. */
  reload() {
    return this.open();
  }

  /** Submits the sign-in form without waiting for the result. */
  async submitCredentials({ username, password }) {
    await this.page.locator('input[autocomplete="username"]').fill(username);
    await this.page.locator('input[autocomplete$="password"]').fill(password);
    await this.tapButton('Sign in');
  }

  /** Signs in and waits for the first sync to finish. */
  async signIn(account) {
    await this.submitCredentials(account);
    await expect(this.getByText('All synced')).toBeVisible();
  }

  /** Locates visible text. Screens lower in the navigation stack are hidden. */
  getByText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Taps the button whose whole accessible name is, or matches, `name`. */
  tapButton(name) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Calls `standIns[standInName][methodName](...args)` in the page. */
  callStandIn(standInName, methodName, ...args) {
    return this.page.evaluate(
      call => window.standIns[call.standInName][call.methodName](...call.args),
      { standInName, methodName, args },
    );
  }

  /** Presents `tagId` (default: a new one) once the app listens, and returns it. */
  async presentTag(tagId = createTagId()) {
    await expect
      .poll(() => this.callStandIn('nfcReader', 'presentTag', tagId), {
        message: `no scan was active to read tagId ${tagId}`,
      })
      .toBe(true);
    return tagId;
  }

  setConnected(isConnected) {
    return this.callStandIn('connectivity', 'setConnected', isConnected);
  }

  /** @param {'available'|'disabled'|'unsupported'} availability */
  setNfcAvailability(availability) {
    return this.callStandIn('nfcReader', 'setAvailability', availability);
  }

  /** Returns the text last passed to the share sheet, or null. */
  getSharedText() {
    return this.callStandIn('sharedText', 'getValue');
  }
}
