import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/** The web app may load from and talk to this server only. */
export function sendSecurityHeaders(app: FastifyInstance, encrypted: boolean): void {
  const everywhere = {
    strictTransportSecurity: encrypted && {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  } as const;
  // An answer of the API may load nothing at all, and a phone pays for each header again.
  const forApi = helmet({
    ...everywhere,
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    contentSecurityPolicy: {useDefaults: false, directives: {defaultSrc: [NONE], frameAncestors: [NONE]}},
  });
  const forWebApp = helmet({
    ...everywhere,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The barcode reader and the animations are WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        mediaSrc: [SELF, 'data:', 'blob:'],
        connectSrc: [SELF, 'data:', 'blob:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    const setHeaders = request.routeOptions.url?.startsWith('/app') ? forWebApp : forApi;
    setHeaders(request.raw, reply.raw, () => done());
  });
}
