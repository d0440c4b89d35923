import multipart from '@fastify/multipart';
import {DomainError, MAX_BODY_BYTES} from '@wdm/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';

const invalid = (detail: string) => new DomainError('invalid_input', {detail});

/** An empty body counts as `{}` whatever its type, since clients label one in many ways. */
export async function acceptBodies(app: FastifyInstance): Promise<void> {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
  app.addContentTypeParser<string>('*', {parseAs: 'string'}, (_, text, done) =>
    done(text === '' ? null : invalid('send the body as application/json')),
  );
  await app.register(multipart, {limits: {fileSize: MAX_BODY_BYTES, fieldSize: MAX_BODY_BYTES, files: 1, fields: 16}});
}

function takesText(schema: z.core.$ZodType): boolean {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault) {
    return takesText(schema.unwrap());
  }
  return ['string', 'enum'].includes(schema._zod.def.type);
}

function decodeField(name: string, value: unknown, schema: z.core.$ZodType): unknown {
  if (typeof value !== 'string' || takesText(schema)) return value;
  try {
    return value === '' ? undefined : JSON.parse(value);
  } catch {
    throw invalid(`${name}: not JSON`);
  }
}

async function readParts(request: FastifyRequest) {
  const fields = new Map<string, unknown>();
  let image: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        image = await part.toBuffer();
        if (part.fieldname !== 'image') throw new Error('the file must be named image');
      } else if (part.valueTruncated) {
        throw new request.server.multipartErrors.RequestFileTooLargeError();
      } else {
        fields.set(part.fieldname, part.value);
      }
    }
  } catch (error) {
    // The parser's own errors carry no status, yet a broken body is always the sender's fault.
    throw error instanceof Error && !('statusCode' in error) ? invalid(error.message) : error;
  }
  return {fields, image};
}

/** The fields that `schema` names, those that are not text read as JSON, and the file named `image`. */
export async function readMultipart(request: FastifyRequest, schema: z.ZodObject) {
  if (!request.isMultipart()) throw invalid('send the body as multipart/form-data');
  const {fields, image} = await readParts(request);
  const sent = Object.entries(schema.shape).filter(([name]) => fields.has(name));
  const body = Object.fromEntries(sent.map(([name, field]) => [name, decodeField(name, fields.get(name), field)]));
  return {body, image};
}
