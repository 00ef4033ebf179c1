/** Helmet's options. There is no CORS: the web app shares the API's origin, and phones need none. */
export function securityHeaders({ sentryDsn }) {
  const self = "'self'";
  return {
    contentSecurityPolicy: {
      // Helmet's defaults upgrade every request to https, which breaks plain http on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: [self],
        // React Native for Web writes its styles into the page.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'data:'],
        connectSrc: sentryDsn ? [self, new URL(sentryDsn).origin] : [self],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  };
}
