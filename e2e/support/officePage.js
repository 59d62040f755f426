/** Drives a signed-in back-office tab as a member of staff does. */
export class OfficePage {
  /** @param {import('@playwright/test').Page} page */
  constructor(page) {
    this.page = page;
    this.content = page.getByRole('main');
    this.notice = page.getByRole('status');
    this.alert = page.getByRole('alert');
    /** The trips of the open trace, newest first. */
    this.trips = page.getByRole('article', { name: /^Trip \d+$/ });
  }

  /** Opens a section by its name in the sidebar. */
  async openSection(name) {
    await this.page
      .getByRole('navigation', { name: 'Sections' })
      .getByRole('link', { name })
      .click();
    await this.page.waitForLoadState();
  }

  async clickLink(name) {
    await this.content.getByRole('link', { name }).click();
  }

  async clickButton(name) {
    await this.content.getByRole('button', { name, exact: true }).click();
  }

  /** Clicks a form's button and waits until the change is confirmed. */
  async saveForm(buttonName) {
    await Promise.all([
      this.page.waitForEvent('load'),
      this.clickButton(buttonName),
    ]);
    await this.notice.waitFor();
  }

  getField(label) {
    return this.content.getByLabel(label, { exact: true });
  }

  async submitSearch(searchText) {
    const searchBox = this.page.getByRole('searchbox');
    await searchBox.fill(searchText);
    await searchBox.press('Enter');
    await this.page.waitForURL(url => url.searchParams.get('q') === searchText);
  }

  async createFarm({ name, growerCode }) {
    await this.openSection('Farms');
    await this.clickLink('New farm');
    await this.getField('Farm name').fill(name);
    await this.getField('Grower code').fill(growerCode);
    await this.saveForm('Create farm');
  }

  async createBinType({ name, capacityKg }) {
    await this.openSection('Bin types');
    await this.clickLink('New bin type');
    await this.getField('Name').fill(name);
    await this.getField('Capacity (kg)').fill(String(capacityKg));
    await this.saveForm('Create bin type');
  }

  /**
   * @param {{displayName: string, username: string, role: string, farm: {name: string, growerCode: string}}} account
   * @returns {Promise<{username: string, password: string}>}
   */
  async createAccount({ displayName, username, role, farm }) {
    await this.openSection('Accounts');
    await this.clickLink('New account');
    await this.getField('Name').fill(displayName);
    await this.getField('Username').fill(username);
    await this.getField('Farm').selectOption(
      `${farm.name} · ${farm.growerCode}`,
    );
    await this.page.getByRole('radio', { name: role }).check();
    await this.saveForm('Create account');
    return { username, password: await this.getField('Password').inputValue() };
  }

  /** Opens the latest submission that has `dispatchNumber`. */
  async openBatch(dispatchNumber) {
    await this.openSection('Intake');
    await this.submitSearch(dispatchNumber);
    await this.content
      .getByRole('row')
      .filter({ hasText: /Batch \d+/ })
      .getByRole('link', { name: dispatchNumber })
      .first()
      .click();
  }

  async filterManifest(searchText) {
    const searchBox = this.getField('Find a bin or tag');
    await searchBox.waitFor();
    await this.page.waitForLoadState();
    await searchBox.fill(searchText);
    await searchBox.press('Enter');
  }

  async acceptBatch(dispatchNumber, { shouldReturnBins = true } = {}) {
    await this.openBatch(dispatchNumber);
    await this.getField('Return the emptied bins to this farm').setChecked(
      shouldReturnBins,
    );
    await this.saveForm('Accept batch');
  }

  async rejectBatch(dispatchNumber, reason) {
    await this.openBatch(dispatchNumber);
    await this.getField('Reason').fill(reason);
    await this.saveForm('Reject batch');
  }

  /** Traces a tag ID, bin code or dispatch number. Read the result from `trips`. */
  async openTrace(searchText) {
    await this.openSection('Trace');
    await this.submitSearch(searchText);
  }
}
