import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

/** Without helmet's `upgrade-insecure-requests`, which would break a server on plain HTTP. */
export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      // The match report is drawn into an image in the browser.
      imgSrc: [SELF, 'data:', 'blob:'],
      connectSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  // Other sites under the operator's domain are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
};
