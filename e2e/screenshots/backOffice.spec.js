import { resolveProjectPath } from '../../dev/runner/paths.mjs';
import { insertHarvest } from '../../dev/runner/seedDatabase.mjs';
import { testOnEmptyDatabase as test } from '../support/fixtures.js';
import { OfficePage } from '../support/officePage.js';

const SECTIONS = [
  'Intake',
  'Bins',
  'Tag conflicts',
  'Farms',
  'Accounts',
  'Bin types',
  'Staff',
  'Audit trail',
];

test('back office', async ({ officePage: page, stack }) => {
  const office = new OfficePage(page);
  const capturePage = async name => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({
        path: resolveProjectPath(
          'screenshots',
          `office-${name}.${colorScheme}.png`,
        ),
      });
    }
  };
  await page.setViewportSize({ width: 1280, height: 800 });
  await insertHarvest(stack.pool);

  for (const section of SECTIONS) {
    await office.openSection(section);
    await capturePage(section.toLowerCase().replace(' ', '-'));
  }
  await office.openBatch('FD-27-0410');
  await office.getField('Reason').waitFor();
  await capturePage('batch');
  await office.openTrace('B-000012');
  await capturePage('trace');
});
