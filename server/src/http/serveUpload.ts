import {DomainError, type RouteDefinition} from '@wdm/domain';
import type {FastifyError, FastifyInstance, FastifyRequest} from 'fastify';
import type {Runtime} from '../context';
import {type AnyStepsHandler, runInSteps} from './idempotency';

export type UploadHandler = AnyStepsHandler<{params: unknown; query: unknown; upload: Buffer}>;

/** Serves a route whose body is a file, of whatever type it is said to be. Its handler runs its own transactions. */
export function serveUpload(
  app: FastifyInstance,
  runtime: Runtime,
  route: RouteDefinition,
  handler: UploadHandler,
): void {
  const bodyLimit = route.upload?.maxBytes ?? 0;

  async function run(request: FastifyRequest): Promise<string | DomainError> {
    const params = route.params?.safeParse(request.params);
    if (params?.error) throw new DomainError('not_found');
    const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const input = () => ({params: params?.data, query: route.query?.parse(request.query), upload});
    const content = {
      route: `${route.method} ${route.path}`,
      params: request.params,
      body: request.query,
      image: upload,
    };
    return runInSteps(runtime, request, handler, {content, input});
  }

  void app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', {parseAs: 'buffer'}, (_, bytes, done) => done(null, bytes));
    scope.setErrorHandler<FastifyError>(error => {
      throw error.statusCode === 413 ? new DomainError('too_large', {limit: `${bodyLimit / 2 ** 20} MB`}) : error;
    });
    scope.route({
      method: route.method,
      url: route.path,
      config: {roles: route.roles},
      bodyLimit,
      async handler(request, reply) {
        const answer = await run(request);
        if (answer instanceof DomainError) throw answer;
        return reply.header('cache-control', 'no-store').type('application/json; charset=utf-8').send(answer);
      },
    });
  });
}
