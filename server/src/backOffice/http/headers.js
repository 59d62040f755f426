import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Middleware whose policy allows no inline code and nothing from another origin. */
export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: NONE,
      scriptSrc: SELF,
      styleSrc: SELF,
      fontSrc: SELF,
      imgSrc: SELF,
      formAction: SELF,
      baseUri: NONE,
      frameAncestors: NONE,
    },
  },
  // The application sets this header for every route.
  strictTransportSecurity: false,
});

/** Middleware that keeps pages, and the passwords on them, out of every cache. */
export function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
