// Multi-screen jobs, done through the interface as a user does them.
import { expect } from '@playwright/test';

/** Returns the visible text field with this label. */
export const getField = (phone, label) =>
  phone.page.getByRole('textbox', { name: label, exact: true });

/** Selects a segment, such as "Dispatch details". */
export const openTab = (phone, name) =>
  phone.page.getByRole('tab', { name }).click();

/** From Home, goes to the scanning step of Register bin. */
export const startRegistration = async phone => {
  await phone.tapButton('Register bin');
  await phone.page.getByRole('radio', { name: 'Standard 300 kg' }).click();
  await phone.tapButton('Next: scan tags');
};

/** From Home and back, registers a stack of bins. Resolves to their Tag A IDs. */
export const registerBins = async (phone, binCount) => {
  const tagIds = [];
  await startRegistration(phone);
  while (tagIds.length < binCount) {
    tagIds.push(await phone.presentTag());
    await phone.presentTag();
    await phone.tapButton('Save');
    await expect(phone.getByText('Bin detail')).toBeVisible();
    await phone.tapButton(
      tagIds.length < binCount ? 'Register another' : 'Go back',
    );
  }
  return tagIds;
};

/** From Home, scans tags into a new batch, and ends in its builder. */
export const loadNewBatch = async (phone, tagIds) => {
  await phone.tapButton('New batch');
  await expect(phone.getByText('No bins on this lorry yet')).toBeVisible();
  await phone.tapButton('Scan bin');
  for (const tagId of tagIds) {
    await phone.presentTag(tagId);
  }
  await expect(
    phone.getByText(`Room for ${60 - tagIds.length} more`),
  ).toBeVisible();
  await phone.tapButton('Done');
};

/** From the builder, confirms the draft, and ends on the submitted batch. */
export const confirmBatch = async phone => {
  await phone.tapButton('Review');
  await phone.tapButton('Confirm and submit');
  await expect(phone.getByText('Share docket')).toBeVisible();
};

/** From the builder, types the dispatch details and confirms the draft. */
export const submitBatch = async (phone, dispatchNumber) => {
  await openTab(phone, 'Dispatch details');
  await getField(phone, 'Fruit Dispatch Number').fill(dispatchNumber);
  await getField(phone, 'Haulier').fill('Marches Haulage');
  await getField(phone, 'Vehicle registration').fill('VX24 KLM');
  await confirmBatch(phone);
};

/** From Home, chooses an item of the menu. */
export const chooseMenuItem = async (phone, title) => {
  await phone.tapButton('Menu');
  await phone.tapButton(new RegExp(`^${title}`));
};

/** Swipes the row that shows `text` to the left. */
export const swipeLeft = async (phone, text) => {
  const { mouse } = phone.page;
  const { y, height } = await phone.getByText(text).boundingBox();
  await mouse.move(300, y + height / 2);
  await mouse.down();
  await mouse.move(150, y + height / 2, { steps: 10 });
  await mouse.up();
};
