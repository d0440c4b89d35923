import {DomainError, fieldErrors, type FieldErrorCode} from '@wdm/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ZodError, type core} from 'zod';

const isFieldCode = (message: string): message is FieldErrorCode => Object.hasOwn(fieldErrors, message);

function fieldProblem({path, message}: core.$ZodIssue) {
  const field = path.join('.');
  const text = isFieldCode(message) ? fieldErrors[message] : message;
  return {field, code: isFieldCode(message) ? message : 'invalid', detail: field ? `${field}: ${text}` : text};
}

/** The first few problems, for people and for a form to show beside its fields. */
export function describeInvalid(error: ZodError) {
  const problems = error.issues.slice(0, 10).map(fieldProblem);
  return {
    detail: problems.map(problem => problem.detail).join('; '),
    fields: Object.fromEntries(problems.map(problem => [problem.field, problem.code])),
  };
}

function toRefusal(error: FastifyError): DomainError {
  if (error instanceof DomainError) return error;
  if (error.statusCode === 413) return new DomainError('too_large', {limit: '1 MB'});
  if (error.statusCode === 404) return new DomainError('not_found');
  if (error.statusCode && error.statusCode < 500) return new DomainError('invalid_input', {detail: error.message});
  return new DomainError('internal');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const invalid = error instanceof ZodError ? describeInvalid(error) : undefined;
  const refusal = invalid ? new DomainError('invalid_input', {detail: invalid.detail}) : toRefusal(error);
  const {status, code, message, params} = refusal;
  if (status >= 500) {
    // Only these parts: a database error's other fields quote the row, which may hold a hash.
    const failure = {message: error.message, code: error.code, stack: error.stack};
    request.log.error({failure, method: request.method, route: request.routeOptions.url}, 'request failed');
  }
  if (code === 'too_many_attempts') reply.header('retry-after', Number(params.minutes) * 60);
  reply.status(status).type('application/json').send({code, message, params, fields: invalid?.fields});
}
