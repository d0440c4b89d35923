import type {FastifyReply} from 'fastify';
import {promisify} from 'node:util';
import {crc32, gzip} from 'node:zlib';

const WORTH_COMPRESSING = 500;

/** A phone pays for each byte: it gets nothing if it already holds this answer, and otherwise gzip. */
export async function sendRead(reply: FastifyReply, json: string): Promise<FastifyReply> {
  const {headers} = reply.request;
  const bytes = Buffer.from(json);
  const etag = `W/"${bytes.length.toString(36)}-${crc32(bytes).toString(36)}"`;
  reply.header('etag', etag);
  if (headers['if-none-match'] === etag) return reply.code(304).send();
  if (bytes.length < WORTH_COMPRESSING || !headers['accept-encoding']?.includes('gzip')) return reply.send(bytes);
  return reply.header('content-encoding', 'gzip').send(await promisify(gzip)(bytes));
}
