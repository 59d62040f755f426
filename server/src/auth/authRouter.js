import { Router } from 'express';

/** Creates the `/auth` routes. */
export function createAuthRouter(authService) {
  return Router().post('/login', async (request, response) => {
    response.json(await authService.signIn(request.body, request.ip));
  });
}
