import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import {
  DomainError,
  MAX_BODY_BYTES,
  OLDEST_APP_HEADER,
  type RouteDefinition,
  type RouteName,
  routes,
} from '@wdm/domain';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
import type {HttpConfig} from '../config';
import type {Runtime} from '../context';
import {guardRoutes} from './access';
import {acceptBodies} from './bodies';
import {mergingEdits} from './edits';
import {answerError} from './errors';
import {handlers} from './handlers';
import {admitOnlyProxies} from './proxies';
import {sendSecurityHeaders} from './securityHeaders';
import {type AnyHandler, serveRoute} from './serveRoute';
import {serveUpload, type UploadHandler} from './serveUpload';
import {serveWebApp} from './webApp';

// Everyone in the warehouse signs in and probes /health from one address.
const MIN_ADDRESS_LIMIT = 1200;

export async function createApp(runtime: Runtime, config: HttpConfig): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...(config.tls && {https: config.tls}),
    trustProxy: config.tlsProxy ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    logger: {level: config.logLevel},
    logController: new LogController({disableRequestLogging: true}),
    frameworkErrors: answerError,
  });
  if (config.tlsProxy && !config.tls) admitOnlyProxies(app.server, config.tlsProxy);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(new DomainError('not_found')));

  sendSecurityHeaders(app, Boolean(config.tls ?? config.tlsProxy));
  app.addHook('onRequest', (_, reply, done) => {
    reply.header(OLDEST_APP_HEADER, config.oldestApp);
    done();
  });
  guardRoutes(app, runtime);
  await app.register(rateLimit, {
    hook: 'preParsing',
    max: request => (request.session ? config.rateLimit : Math.max(config.rateLimit, MIN_ADDRESS_LIMIT)),
    timeWindow: 60_000,
    keyGenerator: request => request.session?.user.id ?? normalizeIP(request.ip),
    errorResponseBuilder: () => new DomainError('too_fast'),
  });
  await acceptBodies(app);

  for (const [name, handler] of Object.entries(handlers) as [RouteName, unknown][]) {
    const route: RouteDefinition = routes[name];
    if (route.upload) serveUpload(app, runtime, route, handler as UploadHandler);
    else serveRoute(app, runtime, route, mergingEdits(name, handler as AnyHandler));
  }
  await serveWebApp(app, config);
  return app;
}
