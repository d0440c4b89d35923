import {DomainError, type RouteDefinition} from '@wdm/domain';
import type {FastifyInstance} from 'fastify';
import type {Runtime} from '../context';
import {resumeSession, type Session} from '../modules/accounts';

declare module 'fastify' {
  interface FastifyContextConfig {
    roles?: RouteDefinition['roles'];
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

export const bearerToken = (authorization: string | undefined): string | undefined =>
  authorization?.match(/^Bearer (\S+)$/i)?.[1];

/** Checks the token and the role before a body is read, on every route added afterwards. */
export function guardRoutes(app: FastifyInstance, runtime: Runtime): void {
  app.decorateRequest('session', null);

  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.roles?.length) throw new Error(`${method} ${url} declares no roles`);
  });

  app.addHook('onRequest', async request => {
    const {roles} = request.routeOptions.config;
    if (request.is404 || roles === 'anyone') return;
    const token = bearerToken(request.headers.authorization);
    request.session = token ? await resumeSession(runtime.store.db, token, runtime.clock()) : null;
    if (!request.session) throw new DomainError('not_signed_in');
    if (!roles?.includes(request.session.user.role)) throw new DomainError('forbidden');
  });
}
