/** Keeps API responses out of HTTP caches, which devices do not encrypt. */
export function setApiHeaders(request, response, next) {
  response.set({
    'Cache-Control': 'no-store',
    'X-Content-Type-Options': 'nosniff',
  });
  next();
}
