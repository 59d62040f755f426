import { test } from '@playwright/test';
import { Phone } from './Phone.js';

const openPhone = async page => {
  page.on('pageerror', error => {
    throw error;
  });
  const phone = new Phone(page);
  await phone.open();
  return phone;
};

/** Adds the app as fixtures. An uncaught error in the app fails the test. */
export const phoneTest = test.extend({
  phone: async ({ page }, provide) => provide(await openPhone(page)),

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await openPhone(await context.newPage()));
    await context.close();
  },
});
