import type { RequestHandler } from 'express';
import helmet from 'helmet';

const [NONE, SELF] = ["'none'", "'self'"];

const withoutSensors: RequestHandler = (_request, response, next) => {
  response.set('Permissions-Policy', 'camera=(self), geolocation=(), microphone=()');
  next();
};

export function securityHeaders(publicUrl: string): RequestHandler[] {
  const secure = publicUrl.startsWith('https:');
  const headers = helmet({
    // On a plain-http address, as on a home network, these would break or upset the page.
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
        scriptSrc: [SELF],
        workerSrc: [SELF],
        manifestSrc: [SELF],
        fontSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        mediaSrc: [SELF, 'blob:'],
        // The photo picker hands over its result as a blob.
        connectSrc: [SELF, 'blob:'],
        ...(secure && { upgradeInsecureRequests: [] }),
      },
    },
  });
  return [headers, withoutSensors];
}
