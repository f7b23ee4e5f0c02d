import { ERROR_STATUS } from '@dayfarer/core/api';
import type { FieldErrors } from '@dayfarer/core/records';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, createValidationProblem } from '../errors';

const MAX_NAMED_FIELDS = 20;

/** Sends whatever was thrown in the API's one error shape. */
export function sendError(thrown: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = asApiError(thrown);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ err: thrown }, 'request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, fields: details.fields }, ...details.extra });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendError(new ApiError('not_found', 'There is nothing at this address.'), request, reply);
}

function asApiError(error: Error & Partial<FastifyError>): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields: FieldErrors = {};
    for (const { instancePath, message = '' } of error.validation.slice(0, MAX_NAMED_FIELDS)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    return new ApiError('invalid', createValidationProblem(fields).message, { fields });
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('too_large', 'This is too large to send.');
  if (statusCode === 415) return new ApiError('unsupported_type', 'This content type is not read.');
  if (statusCode < 500) return new ApiError('invalid', 'This request cannot be read.');
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}
