import {DomainError, type RouteDefinition} from '@wdm/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {type Context, runRead, type Runtime, runWrite} from '../context';
import type {FileResponse} from '../fileResponse';
import type {Content} from '../idempotency/fingerprint';
import {oncePerKey} from '../idempotency/firstAnswers';
import type {Call, Session} from '../modules/accounts';
import {readMultipart} from './bodies';
import {type AnyStepsHandler, idempotencyHeader, runInSteps} from './idempotency';
import {sendRead} from './sendRead';

type Input = ReturnType<typeof parseInput>;

/** A handler with its route's types forgotten; `Handlers` checks them where it is written. */
export type AnyHandler =
  | ((ctx: Context, input: Input) => Promise<unknown>)
  | AnyStepsHandler<Input>
  | {direct(call: Call<Session | null>, input: Input): Promise<unknown>};

async function readContent(route: RouteDefinition, request: FastifyRequest): Promise<Content> {
  if (!route.multipart && request.isMultipart()) {
    throw new DomainError('invalid_input', {detail: 'send the body as application/json'});
  }
  const {body, image} =
    route.multipart && route.body instanceof z.ZodObject
      ? await readMultipart(request, route.body)
      : {body: request.body ?? {}, image: undefined};
  return {route: `${route.method} ${route.path}`, params: request.params, body, image};
}

function parseInput(route: RouteDefinition, request: FastifyRequest, {body, image}: Content) {
  // An id that could never exist is as missing as any other.
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw new DomainError('not_found');
  return {params: params?.data, query: route.query?.parse(request.query), body: route.body?.parse(body), image};
}

function sendFile(reply: FastifyReply, {fileName, contentType, bytes}: FileResponse) {
  const safeName = fileName.replace(/[^\w.-]/g, '_');
  return reply.type(contentType).header('content-disposition', `attachment; filename="${safeName}"`).send(bytes);
}

const encode = (result: unknown): string | DomainError =>
  result instanceof DomainError || typeof result === 'string' ? result : JSON.stringify(result);

export function serveRoute(app: FastifyInstance, runtime: Runtime, route: RouteDefinition, handler: AnyHandler): void {
  async function run(request: FastifyRequest): Promise<unknown> {
    const content = await readContent(route, request);
    const input = () => parseInput(route, request, content);
    const {session} = request;
    if ('direct' in handler) return encode(await handler.direct({runtime, address: request.ip, session}, input()));
    if ('inSteps' in handler) return runInSteps(runtime, request, handler, {content, input});
    if (!session) throw new DomainError('not_signed_in');

    const {user} = session;
    if (route.response === 'file') return runRead(runtime, {user}, ctx => handler(ctx, input()));
    if (route.method === 'GET') return encode(await runRead(runtime, {user}, ctx => handler(ctx, input())));

    const idempotencyKey = idempotencyHeader.parse(request.headers)['idempotency-key'];
    // A repeat is not parsed: it gets its first answer even where an upgrade has since made the rules stricter.
    return runWrite(runtime, {user, idempotencyKey}, ctx =>
      oncePerKey(ctx, content, async () => encode(await handler(ctx, input()))),
    );
  }

  app.route({
    method: route.method,
    url: route.path,
    config: {roles: route.roles},
    async handler(request, reply) {
      const result = await run(request);
      if (result instanceof DomainError) throw result;
      reply.header('cache-control', 'no-store');
      if (route.response === 'file') return sendFile(reply, result as FileResponse);
      reply.type('application/json; charset=utf-8');
      return route.method === 'GET' ? sendRead(reply, String(result)) : reply.send(result);
    },
  });
}
