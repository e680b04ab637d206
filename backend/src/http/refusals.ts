import { ERROR_STATUS, fieldErrors } from '@astro/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isParentGone, isUnavailable } from '../db/faults';
import { ApiError, invalidFields } from '../errors';

function refusalFor(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    // An id that cannot exist names no record.
    if (error.validationContext === 'params') return new ApiError('not_found');
    const issues = error.validation.map(({ instancePath, message = '' }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return invalidFields(fieldErrors(issues));
  }

  const { statusCode = 500 } = error;
  if (statusCode === 413) return new ApiError('body_too_large');
  if (statusCode === 415) return new ApiError('unsupported_media_type');
  if (statusCode === 403 || statusCode === 404 || isParentGone(error)) return new ApiError('not_found');
  // Fastify's own refusals, such as malformed JSON or a malformed URL, name their cause.
  if (statusCode < 500) return new ApiError('invalid_request', { message: error.message });
  return new ApiError(isUnavailable(error) ? 'unavailable' : 'internal');
}

/** Gives every error the API's shape. Internals never reach the client. */
export function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, body, retryAfterSeconds } = refusalFor(error);
  const status = ERROR_STATUS[code];
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url, code }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).send(body);
}
