const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Creates middleware that sets `request.account` from the bearer token. */
export function requireAccount(authService) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    request.account = await authService.authenticateToken(token);
    next();
  };
}
