import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

/** The web app may load from and talk to this server only. */
export async function sendSecurityHeaders(app: FastifyInstance, encrypted: boolean): Promise<void> {
  await app.register(helmet, {
    strictTransportSecurity: encrypted && {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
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
}
