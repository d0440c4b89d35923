import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import path from 'node:path';

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\./;
const config = {roles: 'anyone', rateLimit: false} as const;

/** Serves the built web app under `/app/`. A path that names no file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveStatic, {root, serve: false, preCompressed: true, suppressWarning: true});

  for (const url of ['/', '/app']) app.get(url, {config}, (_, reply) => reply.redirect('/app/'));

  app.get<{Params: {'*': string}}>('/app/*', {config}, (request, reply) => {
    const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html';
    return reply
      .header('permissions-policy', 'camera=(self), geolocation=(self), microphone=(), payment=(), usb=()')
      .header('vary', 'accept-encoding')
      .sendFile(file, HASHED_NAME.test(file) ? {maxAge: '365d', immutable: true} : {maxAge: 0});
  });
}
