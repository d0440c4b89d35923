import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import path from 'node:path';
import type {HttpConfig} from '../config';

export const AUTHORITY_PATH = '/authority.crt';
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\./;
const config = {roles: 'anyone', rateLimit: false} as const;

/** Serves the built web app under `/app/`. A path that names no file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, {webDir, authority}: HttpConfig): Promise<void> {
  await app.register(serveStatic, {root: webDir, serve: false, preCompressed: true, suppressWarning: true});

  for (const url of ['/', '/app']) app.get(url, {config}, (_, reply) => reply.redirect('/app/'));
  if (authority) {
    app.get(AUTHORITY_PATH, {config}, (_, reply) => reply.type('application/x-x509-ca-cert').send(authority));
  }

  app.get<{Params: {'*': string}}>('/app/*', {config}, (request, reply) => {
    const file = path.extname(request.params['*']) ? request.params['*'] : 'index.html';
    return reply
      .header('permissions-policy', 'camera=(self), geolocation=(self), microphone=(), payment=(), usb=()')
      .header('vary', 'accept-encoding')
      .sendFile(file, HASHED_NAME.test(file) ? {maxAge: '365d', immutable: true} : {maxAge: 0});
  });
}
