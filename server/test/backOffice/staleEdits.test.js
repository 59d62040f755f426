import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { readOriginalValues } from './officeClient.js';
import { assertRefused, assertShows } from './pageAssertions.js';
import { setUpFarm } from './scenarios.js';

const NAME_EDIT = { displayName: 'Thomas Bevan', role: 'harvester' };

const server = useTestServer();

// The harvester's form is opened, and then the role is changed from another page.
async function setUpStalePage() {
  const { office, farm } = await setUpFarm(server);
  const { id, displayName } = farm.harvester.user;
  const path = `/accounts/${id}`;
  const stalePage = await office.open(path);
  await office.editRecord(path, { displayName, role: 'logistics' });
  const submitForm = (page, fields) =>
    office.submit(path, { ...readOriginalValues(page.html), ...fields });
  return { stalePage, submitForm };
}

test('refuses a stale form and gives the current values', async () => {
  const { stalePage, submitForm } = await setUpStalePage();

  const page = await submitForm(stalePage, NAME_EDIT);

  assertRefused(page, 409, 'Role: logistics). Nothing was saved.');
});

test('keeps what was typed in a stale form', async () => {
  const { stalePage, submitForm } = await setUpStalePage();

  const page = await submitForm(stalePage, NAME_EDIT);

  assert.match(page.html, /type="text" value="Thomas Bevan"/);
});

test('shows the current value of a field that was not edited', async () => {
  const { stalePage, submitForm } = await setUpStalePage();

  const page = await submitForm(stalePage, NAME_EDIT);

  assert.match(page.html, /value="logistics" checked/);
});

test('saves the form that the refusal shows', async () => {
  const { stalePage, submitForm } = await setUpStalePage();
  const refusalPage = await submitForm(stalePage, NAME_EDIT);

  const page = await submitForm(refusalPage, {
    ...NAME_EDIT,
    role: 'logistics',
  });

  assertShows(page, 'Updated account Thomas Bevan.');
});

test('a form stays stale after a field error', async () => {
  const { stalePage, submitForm } = await setUpStalePage();
  const errorPage = await submitForm(stalePage, {
    ...NAME_EDIT,
    displayName: '',
  });

  const page = await submitForm(errorPage, NAME_EDIT);

  assert.equal(page.status, 409);
});
