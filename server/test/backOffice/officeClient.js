import { randomUUID } from 'node:crypto';
import { createStaffAccount } from '../../src/backOffice/staff/staffService.js';

export const GENERATED_PASSWORD = /(?<=value=")[a-z]{4}(-[a-z]{4}){3}(?=")/;

function toPage(response) {
  const { status, headers, text: html } = response;
  const mainHtml = /<main[\s\S]*<\/main>/.exec(html)?.[0] ?? '';
  const text = mainHtml.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  const title = /<h1>(.*)<\/h1>/.exec(html)?.[1];
  const url = new URL(response.request.url);
  return { status, headers, html, text, title, url };
}

/** Returns a name that no other test uses and that is a valid username. */
export function createUniqueName(prefix) {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

/** Returns the address of the link on `page` that has the attribute `rel`. */
export function findLink(page, rel) {
  return new RegExp(`rel="${rel}" href="([^"]*)"`)
    .exec(page.html)?.[1]
    .replaceAll('&amp;', '&');
}

/** Returns the hidden `original.*` fields in `html`, as a browser would post them. */
export function readOriginalValues(html) {
  const matches = html.matchAll(/name="(original\.\w+)" value="([^"]*)"/g);
  return Object.fromEntries(Array.from(matches, match => match.slice(1)));
}

/** Creates a client with its own cookies. Paths are relative to `/office`; redirects are followed. */
export function createOfficeClient(server) {
  const agent = server.createAgent();
  const open = async (path, query = {}) =>
    toPage(await agent.get(`/office${path}`).query(query).redirects(3));
  const post = async (path, fields) =>
    toPage(
      await agent.post(`/office${path}`).type('form').send(fields).redirects(3),
    );

  async function getFormTokens() {
    const { html } = await open('/password');
    const [, csrfToken] = /name="csrfToken" value="(\w+)"/.exec(html);
    return { csrfToken, formId: randomUUID() };
  }

  const submit = async (path, fields) =>
    post(path, { ...(await getFormTokens()), ...fields });
  const editRecord = async (path, fields) =>
    submit(path, { ...readOriginalValues((await open(path)).html), ...fields });
  return { open, post, submit, editRecord, getFormTokens };
}

/** Creates a staff account with a unique username. */
export function createTestStaff(server, displayName = 'Priya Nair') {
  return createStaffAccount(server.pool, {
    username: createUniqueName('staff'),
    displayName,
  });
}

/** Creates a staff account and returns a client that is signed in to it. */
export async function signInStaff(server, displayName) {
  const account = await createTestStaff(server, displayName);
  const client = createOfficeClient(server);
  await client.submit('/sign-in', account);
  return { ...client, account };
}
