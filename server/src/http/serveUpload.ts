import {DomainError, type RouteDefinition} from '@wdm/domain';
import type {FastifyError, FastifyInstance, FastifyRequest} from 'fastify';
import {runWrite, type AnyContext, type Runtime} from '../context';
import {oncePerKey} from '../idempotency/firstAnswers';
import type {Call, Session} from '../modules/accounts';
import type {Upload} from './handlers/types';
import {idempotencyHeader} from './idempotency';

export interface UploadHandler {
  direct(call: Call<Session>, input: {params: unknown; query: unknown} & Upload<unknown>): Promise<unknown>;
}

const UNANSWERED = new DomainError('not_found');

/** Serves a route whose body is a file, of whatever type it is said to be. Its handler runs its own transactions. */
export function serveUpload(
  app: FastifyInstance,
  runtime: Runtime,
  route: RouteDefinition,
  handler: UploadHandler,
): void {
  const bodyLimit = route.upload?.maxBytes ?? 0;

  async function run(request: FastifyRequest): Promise<string | DomainError> {
    const {session} = request;
    if (!session) throw new DomainError('not_signed_in');
    const params = route.params?.safeParse(request.params);
    if (params?.error) throw new DomainError('not_found');
    const upload = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    const input = {params: params?.data, query: route.query?.parse(request.query), upload};

    const idempotencyKey = idempotencyHeader.parse(request.headers)['idempotency-key'] ?? null;
    const content = {
      route: `${route.method} ${route.path}`,
      params: request.params,
      body: request.query,
      image: upload,
    };
    const {user} = session;
    const firstAnswerOr = (ctx: AnyContext, answer: string | DomainError) =>
      oncePerKey({...ctx, user, idempotencyKey}, content, async () => answer);
    let first = idempotencyKey ? await runWrite(runtime, {user}, ctx => firstAnswerOr(ctx, UNANSWERED)) : UNANSWERED;
    if (first !== UNANSWERED) return first;

    async function keepAnswer(ctx: AnyContext, answer: unknown): Promise<void> {
      const own = JSON.stringify(answer);
      const kept = await firstAnswerOr(ctx, own);
      if (kept instanceof DomainError) throw kept;
      if (kept !== own) first = kept;
    }
    const answer = await handler.direct({runtime, address: request.ip, session}, {...input, keepAnswer});
    return first === UNANSWERED ? JSON.stringify(answer) : first;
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
