import { assertMatchesSchema } from './assertions.js';

/** Sends a sign-in request. */
export function postLogin(server, { username, password }) {
  return server.createAgent().post('/auth/login').send({ username, password });
}

/** Signs in and returns an API client that checks responses against the contract. */
export async function signInDevice(server, { username, password }) {
  const { body: session } = await postLogin(server, {
    username,
    password,
  }).expect(200);
  assertMatchesSchema('Session', session);
  const { token, user } = session;
  const agent = server.createAgent().auth(token, { type: 'bearer' });

  return {
    user,
    username,
    password,
    token,
    get: path => agent.get(path),
    post: path => agent.post(path),
    async push(operations) {
      const { body } = await agent
        .post('/sync/ops')
        .send(operations)
        .expect(200);
      body.forEach(result => assertMatchesSchema('OperationResult', result));
      return body;
    },
    async pull(since) {
      const { body } = await agent
        .get('/sync/changes')
        .query({ since })
        .expect(200);
      assertMatchesSchema('ChangesPage', body);
      return body;
    },
  };
}
